import { averageStars, onTimeRate } from '@lawn/domain/services/reportFigures';
import type { Report } from '@lawn/domain/types/reports';
import { useReportsText } from '../../../providers/language/translations/useReportsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useColors } from '../../../providers/theme/useColors';
import { BarList } from '../../ui/chart/BarList';
import { PeriodChart } from './PeriodChart';
import { ReportCard } from './ReportCard';

export function OnTimeRate({ report }: { report: Report }) {
  const t = useReportsText();
  const formats = useFormats();
  const colors = useColors();
  const rate = onTimeRate(report.totals);
  // Rounded down, so that 100% means that no job was late.
  const figure = rate === null ? null : `${formats.number(Math.floor(rate * 1000 + 1e-9) / 10)}%`;
  return (
    <ReportCard name="on-time" report={report} figure={figure}>
      <PeriodChart
        name="on-time"
        report={report}
        series={[
          { label: t('name.on-time'), color: colors.primary },
          { label: t('late'), color: colors.danger },
        ]}
        valuesOf={({ jobs, onTimeJobs }) => [onTimeJobs, jobs - onTimeJobs]}
        figureOf={({ jobs, onTimeJobs }) => t('onTimeOf', { onTime: onTimeJobs, jobs })}
        formatTick={formats.number}
      />
    </ReportCard>
  );
}

export function Ratings({ report }: { report: Report }) {
  const t = useReportsText();
  const formats = useFormats();
  const colors = useColors();
  const stars = averageStars(report.totals);
  const bars = report.totals.ratings.map((count, index) => ({
    key: String(index),
    label: t('stars', { count: index + 1 }),
    figure: formats.number(count),
    values: [count],
  }));
  return (
    <ReportCard
      name="ratings"
      report={report}
      figure={stars === null ? null : t('outOfFive', { stars: formats.number(stars, 2) })}
    >
      <BarList series={[{ label: t('name.ratings'), color: colors.primary }]} bars={bars.reverse()} />
    </ReportCard>
  );
}
