import { addDays } from '@lawn/domain/services/days';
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
import { UnsentStops } from '../unsent/UnsentStops';
import { RouteDay } from './RouteDay';
import { useRouteSoFar, type RouteSoFar } from './useRouteSoFar';

export function RouteScreen() {
  const t = useRouteText();
  const nav = useNav();
  const formats = useFormats();
  const soFar = useRouteSoFar();
  const { data: todaysPlan } = useMowerRoute();
  const todaysRoute = todaysPlan && soFar(todaysPlan);
  const today = todaysRoute?.today;
  const asked = daySchema.safeParse(useParams<'Route'>().day).data;
  const laterDay = asked && (!today || asked > today) ? asked : undefined;
  const route = useMowerRoute(laterDay);
  const shownDay = laterDay ?? today;

  function summaryOf({ stops, doneCount, driveMinutes, workMinutes }: RouteSoFar) {
    if (doneCount > 0) {
      const progress = t('progress', { done: doneCount, total: stops.length + doneCount });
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
      key={`${todaysRoute?.doneCount}:${todaysRoute?.stops[0]?.id}`}
      title={laterDay ? capitalized(formats.day(laterDay)) : t('today')}
      subtitle={route.data && summaryOf(soFar(route.data))}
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
      <UnsentStops />
      <UploadNotices />
      <QueryView query={route}>{(data) => <RouteDay route={soFar(data)} />}</QueryView>
    </Screen>
  );
}
