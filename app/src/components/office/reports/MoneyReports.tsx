import { netTaxCents, refundedCents, revenueCents } from '@lawn/domain/services/reportFigures';
import { stateNames } from '@lawn/domain/types/address';
import type { MoneyFigures, Report } from '@lawn/domain/types/reports';
import { useReportsText } from '../../../providers/language/translations/useReportsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useColors } from '../../../providers/theme/useColors';
import { BarList } from '../../ui/chart/BarList';
import { useDollarTick } from '../../ui/chart/useDollarTick';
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

export function TaxByState({ report }: { report: Report }) {
  const t = useReportsText();
  const formats = useFormats();
  const colors = useColors();
  const figure = report.regions.length > 0 ? formats.money(netTaxCents(report.totals)) : null;
  return (
    <ReportCard name="tax" report={report} figure={figure}>
      <BarList
        series={[{ label: t('name.tax'), color: colors.info }]}
        bars={report.regions.map((money) => ({
          key: money.region,
          label: stateNames[money.region] ?? money.region,
          figure: formats.money(netTaxCents(money)),
          note: t('onSales', { amount: formats.money(revenueCents(money)) }),
          values: [netTaxCents(money)],
        }))}
      />
    </ReportCard>
  );
}
