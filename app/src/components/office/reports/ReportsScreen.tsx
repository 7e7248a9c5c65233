import { disputedCents, netTakenCents, revenueCents } from '@lawn/domain/services/reportFigures';
import { reportRangeSchema } from '@lawn/domain/services/reportPeriods';
import type { Report } from '@lawn/domain/types/reports';
import { useReportsText } from '../../../providers/language/translations/useReportsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useReport } from '../../../providers/queries/useReport';
import { AfterFirstFrame } from '../../ui/AfterFirstFrame';
import { EmptyState } from '../../ui/EmptyState';
import { Grid } from '../../ui/Grid';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Stat } from '../../ui/Stat';
import { BooksLinks } from '../books/BooksLinks';
import { MoneyOverTime, TaxByState, TaxByZip } from './MoneyReports';
import { DrivingPerJob, PayByMower } from './MowerReports';
import { PeriodPicker } from './PeriodPicker';
import { RedosByMower } from './RedosByMower';
import { OnTimeRate, Ratings } from './ServiceReports';
import { YardProfitLink } from './YardProfitLink';

function Reports({ report }: { report: Report }) {
  const t = useReportsText();
  const formats = useFormats();
  const { totals, regions, mowers } = report;
  const lostCents = disputedCents(totals);
  if (regions.length + mowers.length === 0)
    return <EmptyState art="chart" title={t('none')} message={t('noneHint')} />;
  return (
    <>
      <Grid minWidth={220}>
        <Stat
          label={t('netTaken')}
          value={formats.money(netTakenCents(totals))}
          note={lostCents > 0 ? t('lessDisputes', { amount: formats.money(lostCents) }) : t('withTaxAndTips')}
        />
        {totals.payCents !== undefined && (
          <Stat
            label={t('afterPay')}
            value={formats.money(revenueCents(totals) - totals.payCents)}
            note={t('revenueLessPay', { amount: formats.money(totals.payCents) })}
          />
        )}
        <Stat
          label={t('jobsDone')}
          value={formats.number(totals.jobs)}
          note={t('delayed', { count: totals.delayedJobs })}
        />
      </Grid>
      <YardProfitLink />
      <MoneyOverTime name="revenue" report={report} />
      <Grid minWidth={400}>
        {totals.payCents !== undefined && <PayByMower report={report} />}
        <DrivingPerJob report={report} />
      </Grid>
      <AfterFirstFrame>
        <Grid minWidth={400}>
          <OnTimeRate report={report} />
          <Ratings report={report} />
          <RedosByMower report={report} />
          <MoneyOverTime name="refunds" report={report} />
          <TaxByState report={report} />
          <TaxByZip report={report} />
        </Grid>
      </AfterFirstFrame>
    </>
  );
}

export function ReportsScreen() {
  const t = useReportsText();
  const nav = useNav();
  const formats = useFormats();
  const asked = reportRangeSchema.safeParse(useParams<'Reports'>()).data;
  const query = useReport(asked ?? {});
  const report = query.data;
  return (
    <Screen
      width="wide"
      title={t('title')}
      subtitle={report && `${formats.day(report.from, 'withYear')} – ${formats.day(report.to, 'withYear')}`}
      accessory={
        report && <PeriodPicker today={report.today} range={asked ?? report} onChange={nav.setParams} />
      }
      onRefresh={query.refetch}
    >
      <BooksLinks />
      <QueryView query={query}>{(data) => <Reports report={data} />}</QueryView>
    </Screen>
  );
}
