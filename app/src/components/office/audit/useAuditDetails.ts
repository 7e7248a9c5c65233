import type { ImportCounts } from '@lawn/domain/types/customerImport';
import type { AuditEntry } from '@lawn/domain/types/office';
import { flagSchema } from '@lawn/domain/types/order';
import type { ServicePrice, TaxRate } from '@lawn/domain/types/price';
import { useAuditText } from '../../../providers/language/translations/useAuditText';
import { useDomainText } from '../../../providers/language/translations/useDomainText';
import { useFlagsText } from '../../../providers/language/translations/useFlagsText';
import { useTeamText } from '../../../providers/language/translations/useTeamText';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { capitalized } from '../../ui/capitalized';
import { dotted } from '../../ui/dotted';
import { taxPlaceName } from '../prices/taxPlaceName';
import { useOfficeFormats } from '../useOfficeFormats';

const customerFields = ['name', 'phone', 'email', 'language', 'officeNotes'] as const;

/** Words the amounts, codes and dates that an entry holds. */
export function useAuditDetails() {
  const t = useAuditText();
  const names = useDomainText();
  const namesOf = useMenuNames();
  const flagNames = useFlagsText();
  const formats = useOfficeFormats();
  const team = useTeamText();

  return ({ action, details }: AuditEntry): string => {
    const money = (key: string) =>
      typeof details[key] === 'number' ? formats.money(details[key]) : undefined;
    const day = (key: string) => (typeof details[key] === 'string' ? formats.day(details[key]) : undefined);
    const named = <T extends string>(key: string, options: readonly T[]) =>
      options.filter((option) => String(details[key]).split(',').includes(option));

    switch (action) {
      case 'price_changed': {
        const { serviceCode, sizeTier, active, minutes } = details as ServicePrice;
        const [from, to] = [money('previousPriceCents'), money('priceCents')];
        const price = from && from !== to ? t('priceMoved', { from, to }) : to;
        return dotted(
          `${namesOf([serviceCode])}, ${names(`size.${sizeTier}`)}`,
          active ? price : t('notOffered'),
          active && formats.minutes(minutes),
        );
      }
      case 'tax_rate_changed':
      case 'tax_rate_removed': {
        const rate = details as TaxRate;
        return dotted(taxPlaceName(rate), formats.percent(rate.rateBasisPoints));
      }
      case 'own_prices_changed':
        return (
          dotted(...Object.keys(details).map((code) => money(code) && `${namesOf([code])} ${money(code)}`)) ||
          t('listPrices')
        );
      case 'set_price_changed':
        return dotted(namesOf(String(details.services).split(',')), money('priceCents') ?? t('listPrices'));
      case 'service_added':
      case 'service_changed':
        return dotted(
          [...new Set([details.previousName ?? details.name, details.name])].map(String).join(' → '),
          details.retired === true && t('notOffered'),
        );
      case 'price_rules_changed':
        return dotted(money('minimumCents'));
      case 'price_rise_set':
      case 'price_rise_called_off':
        return dotted(formats.percent(Number(details.basisPoints)), day('day'));
      case 'season_set':
        return [details.opensOn, details.closesOn]
          .map((monthDay) => formats.day(`2001-${String(monthDay)}`, 'monthDay'))
          .join(' – ');
      case 'mower_changed':
        return dotted(
          formats.weekdays(String(details.weekdays).split(',').map(Number)),
          formats.minutes(Number(details.minutesPerDay)),
          typeof details.payShareBasisPoints === 'number' &&
            team('payOf', { percent: formats.percent(details.payShareBasisPoints) }),
        );
      case 'served_zips_changed':
        return t('zips', { count: Number(details.count) });
      case 'customers_imported':
        return t('imported', details as ImportCounts);
      case 'import_undone':
      case 'customers_invited':
        return t('customerCount', { customers: Number(details.customers) });
      case 'customer_changed':
        return dotted(...named('fields', customerFields).map((field) => t(`field.${field}`)));
      case 'flags_cleared':
        return dotted(...named('flags', flagSchema.options).map((flag) => flagNames(`name.${flag}`)));
      default:
        return capitalized(
          dotted(
            money('amountCents') ?? money('totalCents'),
            day('serviceByDate') ?? day('plannedDate') ?? day('day'),
            [...new Set([day('firstDay'), day('lastDay')])].filter(Boolean).join(' – '),
          ),
        );
    }
  };
}
