import { reportPeriods, reportRangeSchema } from '@lawn/domain/services/reportPeriods';
import { useBooksText } from '../../../providers/language/translations/useBooksText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { Card } from '../../ui/Card';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PeriodPicker } from '../reports/PeriodPicker';
import { useOfficeToday } from '../team/useOfficeToday';
import { CsvButton, type CsvFile } from './CsvButton';
import { JournalAccounts } from './JournalAccounts';

function FileCard({ meaning, ...file }: CsvFile & { meaning: string }) {
  return (
    <Card>
      <Row stacks align="start">
        <Stack grow gap={2}>
          <Text variant="strong">{file.title}</Text>
          <Note>{meaning}</Note>
        </Stack>
        <CsvButton {...file} />
      </Row>
    </Card>
  );
}

export function BooksScreen() {
  const t = useBooksText();
  const nav = useNav();
  const formats = useFormats();
  const today = useOfficeToday();
  const range = reportRangeSchema.safeParse(useParams<'Books'>()).data ?? reportPeriods(today).lastMonth;
  const { from, to } = range;
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <PeriodPicker today={today} range={range} onChange={nav.setParams} />
      <Section title={`${formats.day(from, 'withYear')} – ${formats.day(to, 'withYear')}`}>
        {(['transactions', 'journal'] as const).map((name) => (
          <FileCard
            key={name}
            title={t(name)}
            meaning={t(`${name}Meaning`)}
            route={`GET /reports/${name}/csv`}
            query={range}
            fileName={`${name}-${from}-${to}`}
          />
        ))}
      </Section>
      <JournalAccounts />
      <Section title={t('everything')}>
        {(['customers', 'orders'] as const).map((name) => (
          <FileCard
            key={name}
            title={t(name)}
            meaning={t(`${name}Meaning`)}
            route={`GET /office/export/${name}`}
            fileName={name}
          />
        ))}
      </Section>
    </Screen>
  );
}
