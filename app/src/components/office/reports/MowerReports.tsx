import { driveMinutesPerJob } from '@lawn/domain/services/reportFigures';
import type { Report, WorkFigures } from '@lawn/domain/types/reports';
import { useState } from 'react';
import { useReportsText } from '../../../providers/language/translations/useReportsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useColors } from '../../../providers/theme/useColors';
import { Button } from '../../ui/Button';
import { BarList } from '../../ui/chart/BarList';
import type { Series } from '../../ui/chart/Legend';
import { dotted } from '../../ui/dotted';
import { ReportCard } from './ReportCard';

type Bar = { figure: string; note: string; values: number[] };
type BarsProps = { mowers: Report['mowers']; series: Series[]; barOf: (work: WorkFigures) => Bar };

const shownAtFirst = 8;
const lengthOf = ({ values }: Bar) => values.reduce((sum, value) => sum + value, 0);

function MowerBars({ mowers, series, barOf }: BarsProps) {
  const t = useReportsText();
  const [showsAll, setShowsAll] = useState(false);
  const bars = mowers
    .map((mower) => ({ key: mower.mowerId ?? '', label: mower.name ?? t('noMower'), ...barOf(mower) }))
    .sort((a, b) => lengthOf(b) - lengthOf(a));
  const shown = showsAll ? bars : bars.slice(0, shownAtFirst);
  return (
    <>
      <BarList series={series} bars={shown} />
      {!showsAll && bars.length > shownAtFirst && (
        <Button
          size="small"
          variant="quiet"
          label={t('showAll', { count: bars.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

export function PayByMower({ report }: { report: Report }) {
  const t = useReportsText();
  const formats = useFormats();
  const colors = useColors();
  const owed = ({ payCents = 0, netTipCents = 0 }: WorkFigures) => formats.money(payCents + netTipCents);
  return (
    <ReportCard name="pay" report={report} figure={report.mowers.length > 0 ? owed(report.totals) : null}>
      <MowerBars
        mowers={report.mowers}
        series={[
          { label: t('pay'), color: colors.primary },
          { label: t('tips'), color: colors.info },
        ]}
        barOf={({ jobs, payCents = 0, netTipCents = 0 }) => ({
          figure: formats.money(payCents + netTipCents),
          note: dotted(
            t('jobs', { count: jobs }),
            t('payAndTips', { pay: formats.money(payCents), tips: formats.money(netTipCents) }),
          ),
          values: [payCents, netTipCents],
        })}
      />
    </ReportCard>
  );
}

export function DrivingPerJob({ report }: { report: Report }) {
  const t = useReportsText();
  const formats = useFormats();
  const colors = useColors();
  const perJob = (work: WorkFigures) =>
    t('minutes', { minutes: formats.number(driveMinutesPerJob(work) ?? 0) });
  return (
    <ReportCard name="driving" report={report} figure={report.totals.jobs > 0 ? perJob(report.totals) : null}>
      <MowerBars
        mowers={report.mowers.filter(({ jobs }) => jobs > 0)}
        series={[{ label: t('name.driving'), color: colors.info }]}
        barOf={(work) => ({
          figure: perJob(work),
          note: dotted(
            t('jobs', { count: work.jobs }),
            t('inAll', { time: formats.minutes(work.driveSeconds / 60) }),
          ),
          values: [driveMinutesPerJob(work) ?? 0],
        })}
      />
    </ReportCard>
  );
}
