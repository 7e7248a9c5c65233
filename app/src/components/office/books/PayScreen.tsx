import { adjoiningPeriod } from '@lawn/domain/services/payPeriods';
import { reportPeriods, reportRangeSchema } from '@lawn/domain/services/reportPeriods';
import type { PayPeriod, PayStatement } from '@lawn/domain/types/books';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useBooksText } from '../../../providers/language/translations/useBooksText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { usePayPeriod } from '../../../providers/queries/useBooks';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { Grid } from '../../ui/Grid';
import { IconButton } from '../../ui/IconButton';
import { Note } from '../../ui/Note';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { PeriodPicker } from '../reports/PeriodPicker';
import { useOfficeToday } from '../team/useOfficeToday';
import { CsvButton } from './CsvButton';
import { StatementCard } from './StatementCard';

const usualPeriods = ['lastWeek', 'lastMonth'] as const;

function Statements({ period }: { period: PayPeriod }) {
  const t = useBooksText();
  const formats = useFormats();
  const { from, to, today, statements } = period;
  if (statements.length === 0) return <EmptyState art="people" title={t('noPay')} message={t('noPayHint')} />;
  const total = (label: string, some: PayStatement[]) => (
    <Stat
      label={label}
      value={formats.money(some.reduce((sum, { totalCents }) => sum + totalCents, 0))}
      note={t('statements', { count: some.length })}
    />
  );
  return (
    <>
      {to >= today && <Banner tone="info" message={t('notOver')} />}
      <Grid>
        {total(
          t('toPay'),
          statements.filter(({ paidAt }) => !paidAt),
        )}
        {total(
          t('markedPaid'),
          statements.filter(({ paidAt }) => paidAt),
        )}
      </Grid>
      <Grid minWidth={300}>
        {statements.map((statement) => (
          <StatementCard
            key={`${statement.mowerId} ${statement.from}`}
            statement={statement}
            period={period}
          />
        ))}
      </Grid>
      <Note>{t('hoursNote')}</Note>
      <Stack align="start">
        <CsvButton
          title={t('payTitle')}
          label={t('allStatements')}
          route="GET /pay-statements/csv"
          query={{ from, to }}
          fileName={`statements-${from}-${to}`}
        />
      </Stack>
    </>
  );
}

export function PayScreen() {
  const t = useBooksText();
  const nav = useNav();
  const formats = useFormats();
  const today = useOfficeToday();
  const range = reportRangeSchema.safeParse(useParams<'Pay'>()).data ?? reportPeriods(today).lastWeek;
  const query = usePayPeriod(range);
  return (
    <Screen
      width="wide"
      title={t('payTitle')}
      accessory={<PeriodPicker today={today} range={range} names={usualPeriods} onChange={nav.setParams} />}
      onRefresh={query.refetch}
    >
      <Row gap="xs">
        <IconButton
          icon={ChevronLeft}
          label={t('earlier')}
          onPress={() => nav.setParams(adjoiningPeriod(range, -1))}
        />
        <Text
          variant="strong"
          align="center"
          live
        >{`${formats.day(range.from, 'withYear')} – ${formats.day(range.to, 'withYear')}`}</Text>
        <IconButton
          icon={ChevronRight}
          label={t('later')}
          onPress={() => nav.setParams(adjoiningPeriod(range, 1))}
        />
      </Row>
      <QueryView query={query}>{(period) => <Statements period={period} />}</QueryView>
    </Screen>
  );
}
