import { decodeLine } from '@lawn/domain/services/lines';
import { isWet } from '@lawn/domain/services/serviceWindow';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useJobsText } from '../../../providers/language/translations/useJobsText';
import { useRouteText } from '../../../providers/language/translations/useRouteText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { Map } from '../../ui/Map';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { JobHeading } from '../JobHeading';
import { MarkedStop } from '../unsent/MarkedStop';
import { useWorkSummary } from '../useWorkSummary';
import { NextStop } from './NextStop';
import type { RouteSoFar } from './useRouteSoFar';

function NoStops({ route: { day, today, nextDay, doneCount } }: { route: RouteSoFar }) {
  const t = useRouteText();
  const nav = useNav();
  const formats = useFormats();
  const isDone = day === today && doneCount > 0;
  return (
    <EmptyState
      art={isDone ? 'done' : 'route'}
      title={t(isDone ? 'allDone' : 'noStops')}
      message={nextDay ? undefined : t('nothingPlanned')}
      action={
        nextDay
          ? {
              size: 'big',
              label: t('seeDay', { day: formats.day(nextDay) }),
              onPress: () => nav.setParams({ day: nextDay }),
            }
          : undefined
      }
    />
  );
}

function FinishedStops({ finished, marked }: Pick<RouteSoFar, 'finished' | 'marked'>) {
  const t = useRouteText();
  const jobsText = useJobsText();
  const nav = useNav();
  const summaryOf = useWorkSummary();
  return (
    <Section title={t('finished')}>
      <ListGroup>
        {finished.map((order, index) => (
          <ListItem
            key={order.id}
            icon={CircleCheck}
            title={`${index + 1} · ${jobsText('orderNumber', { number: order.number })}`}
            subtitle={summaryOf(order)}
            onPress={() => nav.to('Job', { id: order.id })}
          />
        ))}
        {marked.map(({ job, done }) => (
          <MarkedStop key={job.id} job={job} done={done} />
        ))}
      </ListGroup>
    </Section>
  );
}

export function RouteDay({ route }: { route: RouteSoFar }) {
  const t = useRouteText();
  const nav = useNav();
  const isToday = route.day === route.today;
  // Numbers go on from the finished stops, so that a stop keeps its number all day.
  const stops = route.stops.map((job, index) => ({ job, number: route.doneCount + index + 1 }));
  const pins = stops.map(({ job: { id, yard }, number }) => ({
    id,
    number,
    lat: yard.lat,
    lng: yard.lng,
    label: yard.line1,
  }));
  // A stop that was marked done with no signal is still on the server's line.
  const line = route.line && route.marked.length === 0 ? decodeLine(route.line) : null;
  const next = isToday ? stops[0] : undefined;
  const open = (id: string) => nav.to('Job', { id });

  return (
    <>
      {isWet(route.rainChance) && stops.length > 0 && (
        <Banner icon={CloudRain} message={t('rain', { chance: route.rainChance })} />
      )}
      {next && <NextStop key={next.job.id} job={next.job} stopNumber={next.number} />}
      {stops.length === 0 ? (
        <NoStops route={route} />
      ) : (
        <Map
          label={t('map')}
          height={200}
          routes={[{ id: route.day, base: route.base ?? undefined, stops: pins, line }]}
          selectedStopId={next?.job.id}
          onStopPress={open}
        />
      )}
      {stops.slice(next ? 1 : 0).map(({ job, number }) => (
        <Card key={job.id} onPress={() => open(job.id)}>
          <JobHeading job={job} stopNumber={number} />
        </Card>
      ))}
      {!isToday && stops.length > 0 && (
        <Text tone="muted" align="center">
          {t('mayChange')}
        </Text>
      )}
      {route.doneCount > 0 && <FinishedStops finished={route.finished} marked={route.marked} />}
    </>
  );
}
