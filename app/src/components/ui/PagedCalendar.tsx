import { addDays, daysBetween } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import { useState, type ComponentProps } from 'react';
import { useCalendarText } from '../../providers/language/translations/useCalendarText';
import { Button } from './Button';
import { Calendar } from './Calendar';
import { Row } from './Row';

type Props = Omit<ComponentProps<typeof Calendar>, 'last'> & { last?: Day };

const daysShown = 28;

/** A calendar for days that reach far ahead, four weeks at a time. It opens where its value is. */
export function PagedCalendar({ first, last, ...calendar }: Props) {
  const t = useCalendarText();
  const [page, setPage] = useState(
    Math.max(0, Math.floor(daysBetween(first, calendar.value ?? first) / daysShown)),
  );
  const from = addDays(first, page * daysShown);
  const to = addDays(from, daysShown - 1);
  const isLastPage = last !== undefined && last <= to;
  return (
    <>
      <Calendar {...calendar} first={from} last={isLastPage ? last : to} />
      <Row wrap justify="between" gap="xs">
        <Button
          variant="quiet"
          size="small"
          label={t('earlierDates')}
          disabled={page === 0}
          onPress={() => setPage(page - 1)}
        />
        <Button
          variant="quiet"
          size="small"
          label={t('laterDates')}
          disabled={isLastPage}
          onPress={() => setPage(page + 1)}
        />
      </Row>
    </>
  );
}
