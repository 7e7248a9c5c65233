import { netTaxCents, refundedCents, revenueCents } from '@lawn/domain/services/reportFigures';
import { stateNames } from '@lawn/domain/types/address';
import type { MoneyFigures, Report } from '@lawn/domain/types/reports';
import { useState } from 'react';
import { useReportsText } from '../../../providers/language/translations/useReportsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useColors } from '../../../providers/theme/useColors';
import { Button } from '../../ui/Button';
import { BarList } from '../../ui/chart/BarList';
import { useDollarTick } from '../../ui/chart/useDollarTick';
import { dotted } from '../../ui/dotted';
import { PeriodChart } from './PeriodChart';
import { ReportCard } from './ReportCard';

type OverTimeProps = { name: 'revenue' | 'refunds'; report: Report };

const centsOf: Record<OverTimeProps['name'], (money: MoneyFigures) => number> = {
  revenue: revenueCents,
  refunds: refundedCents,
};

export function MoneyOverTime({ name, report }: OverTimeProps) {
  const t = useReportsText();
  const formats = useFormats();
  const colors = useColors();
  const dollarTick = useDollarTick();
  const cents = centsOf[name];
  const hasAny = report.periods.some((period) => cents(period) !== 0);
  return (
    <ReportCard name={name} report={report} figure={hasAny ? formats.money(cents(report.totals)) : null}>
      <PeriodChart
        name={name}
        report={report}
        series={[{ label: t(`name.${name}`), color: name === 'revenue' ? colors.primary : colors.warning }]}
        valuesOf={(period) => [cents(period)]}
        figureOf={(period) => formats.money(cents(period))}
        formatTick={dollarTick}
      />
    </ReportCard>
  );
}

const placesAtFirst = 8;

type TaxProps = { name: 'tax' | 'tax-by-zip'; report: Report; places: (MoneyFigures & { label: string })[] };

function TaxByPlace({ name, report, places }: TaxProps) {
  const t = useReportsText();
  const formats = useFormats();
  const colors = useColors();
  const [showsAll, setShowsAll] = useState(false);
  const figure = places.length > 0 ? formats.money(netTaxCents(report.totals)) : null;
  return (
    <ReportCard name={name} report={report} figure={figure}>
      <BarList
        series={[{ label: t('name.tax'), color: colors.info }]}
        bars={(showsAll ? places : places.slice(0, placesAtFirst)).map((money) => ({
          key: money.label,
          label: money.label,
          figure: formats.money(netTaxCents(money)),
          note: dotted(
            t('onSales', { amount: formats.money(revenueCents(money)) }),
            money.taxableCents !== revenueCents(money) &&
              t('ofWhichTaxable', { amount: formats.money(money.taxableCents) }),
          ),
          values: [netTaxCents(money)],
        }))}
      />
      {!showsAll && places.length > placesAtFirst && (
        <Button
          size="small"
          variant="quiet"
          label={t('showAll', { count: places.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </ReportCard>
  );
}

export function TaxByState({ report }: { report: Report }) {
  const places = report.regions.map((money) => ({
    ...money,
    label: stateNames[money.region] ?? money.region,
  }));
  return <TaxByPlace name="tax" report={report} places={places} />;
}

export function TaxByZip({ report }: { report: Report }) {
  const t = useReportsText();
  const places = report.postalCodes
    .map((money) => ({ ...money, label: `${money.postalCode || t('noZip')}, ${money.region}` }))
    .sort((a, b) => netTaxCents(b) - netTaxCents(a));
  return <TaxByPlace name="tax-by-zip" report={report} places={places} />;
}
