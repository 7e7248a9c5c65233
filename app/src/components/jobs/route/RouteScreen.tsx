import { addDays } from '@lawn/domain/services/days';
import type { MowerRoute } from '@lawn/domain/types/dispatch';
import { daySchema } from '@lawn/domain/types/fields';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRouteText } from '../../../providers/language/translations/useRouteText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useMowerRoute } from '../../../providers/queries/useJobs';
import { capitalized } from '../../ui/capitalized';
import { IconButton } from '../../ui/IconButton';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { UploadNotices } from '../photos/UploadNotices';
import { RouteDay } from './RouteDay';

export function RouteScreen() {
  const t = useRouteText();
  const nav = useNav();
  const formats = useFormats();
  const todaysRoute = useMowerRoute().data;
  const today = todaysRoute?.today;
  const asked = daySchema.safeParse(useParams<'Route'>().day).data;
  const laterDay = asked && (!today || asked > today) ? asked : undefined;
  const route = useMowerRoute(laterDay);
  const shownDay = laterDay ?? today;

  function summaryOf({ stops, finished, driveMinutes, workMinutes }: MowerRoute) {
    if (finished.length > 0) {
      const progress = t('progress', { done: finished.length, total: stops.length + finished.length });
      const minutesLeft = stops.reduce((sum, job) => sum + job.workMinutes, 0);
      return stops.length > 0
        ? `${progress} · ${t('workLeft', { time: formats.minutes(minutesLeft) })}`
        : progress;
    }
    if (stops.length === 0) return undefined;
    return [
      t('stops', { count: stops.length }),
      t('driving', { time: formats.minutes(driveMinutes) }),
      t('working', { time: formats.minutes(workMinutes) }),
    ].join(' · ');
  }

  function step(days: number) {
    const day = shownDay && addDays(shownDay, days);
    nav.setParams({ day: day === today ? undefined : day });
  }

  return (
    <Screen
      // After each job the page starts again at its top, where the next stop is.
      key={`${todaysRoute?.finished.length}:${todaysRoute?.stops[0]?.id}`}
      title={laterDay ? capitalized(formats.day(laterDay)) : t('today')}
      subtitle={route.data && summaryOf(route.data)}
      onRefresh={route.refetch}
      accessory={
        <Row gap={0}>
          <IconButton
            icon={ChevronLeft}
            label={t('dayBefore')}
            disabled={!laterDay}
            onPress={() => step(-1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t('dayAfter')}
            disabled={!shownDay}
            onPress={() => step(1)}
          />
        </Row>
      }
    >
      <UploadNotices />
      <QueryView query={route}>{(data) => <RouteDay route={data} />}</QueryView>
    </Screen>
  );
}
