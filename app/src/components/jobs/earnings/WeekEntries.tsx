import type { EarningsEntry } from '@lawn/domain/types/earnings';
import type { Day } from '@lawn/domain/types/fields';
import { useEarningsText } from '../../../providers/language/translations/useEarningsText';
import { useJobsText } from '../../../providers/language/translations/useJobsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useEarningsDetail } from '../../../providers/queries/useEarnings';
import { capitalized } from '../../ui/capitalized';
import { ListGroup } from '../../ui/ListGroup';
import { dotted } from '../../ui/dotted';
import { ListItem } from '../../ui/ListItem';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useWorkSummary } from '../useWorkSummary';

function DayEntries({ day, entries }: { day: Day; entries: EarningsEntry[] }) {
  const t = useEarningsText();
  const jobsText = useJobsText();
  const nav = useNav();
  const formats = useFormats();
  const summaryOf = useWorkSummary();
  const totalCents = entries.reduce((sum, entry) => sum + entry.amountCents, 0);
  return (
    <Section
      title={capitalized(formats.day(day, 'long'))}
      action={<Text variant="large">{formats.money(totalCents)}</Text>}
    >
      <ListGroup>
        {entries.map((entry) => {
          const stars = entry.kind === 'job' && entry.ratingStars;
          const about = [
            jobsText('orderNumber', { number: entry.orderNumber }),
            stars && jobsText('rated', { stars }),
          ];
          return (
            <ListItem
              key={entry.id}
              title={{ job: summaryOf(entry), tip: t('tip'), tip_refund: t('tipRefund') }[entry.kind]}
              tone={entry.kind === 'job' ? undefined : entry.kind === 'tip' ? 'info' : 'danger'}
              subtitle={dotted(...about)}
              trailing={formats.money(entry.amountCents)}
              onPress={() => nav.to('Job', { id: entry.orderId })}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}

export function WeekEntries({ weekStart }: { weekStart: Day }) {
  const t = useEarningsText();
  return (
    <QueryView query={useEarningsDetail(weekStart)}>
      {({ entries }) =>
        entries.length === 0 ? (
          <Text tone="muted" align="center">
            {t('quietWeek')}
          </Text>
        ) : (
          [...new Set(entries.map(({ day }) => day))].map((day) => (
            <DayEntries key={day} day={day} entries={entries.filter((entry) => entry.day === day)} />
          ))
        )
      }
    </QueryView>
  );
}
