import { decodeLine } from '@lawn/domain/services/lines';
import type { Board, BoardRoute } from '@lawn/domain/types/dispatch';
import { memo, useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useBoardText } from '../../../providers/language/translations/useBoardText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useColors } from '../../../providers/theme/useColors';
import { useLayout } from '../../../providers/theme/useLayout';
import { EmptyState } from '../../ui/EmptyState';
import { Map } from '../../ui/Map';
import type { MapRoute } from '../../ui/map/mapScene';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { ShortList } from '../ShortList';
import { ReorderStops } from './ReorderStops';
import { RouteCard } from './RouteCard';
import { StopDialog } from './StopDialog';
import { StopRow } from './StopRow';
import { allStopsOf, stopsInTrouble } from './stopsInTrouble';
import { useIsBoardWide } from './useIsBoardWide';

type Props = { board: Board; mowerId: string | undefined; onMowerChange: (id: string | undefined) => void };

/** The height that the title, the row of days and the note take up in a wide window. */
const heightAroundMap = 290;

const toMapRoute = ({
  mowerId,
  name,
  base,
  stops,
  line,
  color,
}: BoardRoute & { color?: string }): MapRoute => ({
  id: mowerId,
  label: name,
  color,
  base,
  line: line ? decodeLine(line) : null,
  stops: stops.flatMap(({ orderId, point, line1, status }, index) =>
    point
      ? { ...point, id: orderId, number: index + 1, label: line1 ?? undefined, done: status === 'completed' }
      : [],
  ),
});

/** The map and each Mower's card. Opening a card narrows the map to that route. */
export const DayRoutes = memo(function DayRoutes({ board, mowerId, onMowerChange }: Props) {
  const t = useBoardText();
  const formats = useFormats();
  const nav = useNav();
  const { series } = useColors();
  const { fontScale } = useLayout();
  const isWide = useIsBoardWide();
  const windowHeight = useWindowDimensions().height;
  const [stopId, setStopId] = useState<string>();
  const stop = allStopsOf(board).find(({ orderId }) => orderId === stopId);
  const inTrouble = stopsInTrouble(board);

  const routes = useMemo(
    () =>
      board.routes
        .map((route, index) => ({ ...route, color: series[index % series.length] }))
        .sort((a, b) => Number(b.stops.length > 0) - Number(a.stops.length > 0)),
    [board.routes, series],
  );
  const mapRoutes = useMemo(() => {
    const chosen = routes.filter((route) => route.mowerId === mowerId && route.stops.length > 0);
    return (chosen.length > 0 ? chosen : routes).map(toMapRoute);
  }, [routes, mowerId]);

  const troubleList = inTrouble.length > 0 && (
    <Section title={t('needsALook')}>
      <ShortList items={inTrouble} firstCount={2}>
        {(each) => <StopRow key={each.orderId} stop={each} onPress={() => setStopId(each.orderId)} />}
      </ShortList>
    </Section>
  );
  const holder = board.routes.find(({ stops }) => stop && stops.includes(stop));
  const dialog = stop && (
    <StopDialog stop={stop} mowerName={holder?.name} onClose={() => setStopId(undefined)} />
  );

  if (routes.length === 0) {
    return (
      <>
        <EmptyState
          art="people"
          title={t('noTeam')}
          message={t('noTeamMessage')}
          action={{ label: t('openTeam'), onPress: () => nav.to('Team') }}
        />
        {troubleList}
        {dialog}
      </>
    );
  }

  const height = isWide ? Math.max(420, windowHeight - heightAroundMap) : 300;
  const map = (
    <Map
      label={t('map', { day: formats.day(board.day, 'long') })}
      routes={mapRoutes}
      selectedStopId={stopId}
      onStopPress={setStopId}
      height={height}
    />
  );
  const cards = (
    <Stack>
      {routes.map((route) => (
        <RouteCard
          key={route.mowerId}
          route={route}
          color={route.color}
          hasBegun={board.day <= board.today}
          isOpen={route.mowerId === mowerId}
          onToggle={() => onMowerChange(route.mowerId === mowerId ? undefined : route.mowerId)}
          onStopPress={setStopId}
          tools={<ReorderStops route={route} day={board.day} today={board.today} />}
        />
      ))}
    </Stack>
  );
  return isWide ? (
    <Row align="start" gap="lg">
      <Stack style={{ flex: 1 }}>{map}</Stack>
      <ScrollView style={{ flexGrow: 0, flexShrink: 0, width: 370 * fontScale, maxHeight: height }}>
        <Stack>
          {troubleList}
          {cards}
        </Stack>
      </ScrollView>
      {dialog}
    </Row>
  ) : (
    <>
      {map}
      {troubleList}
      {cards}
      {dialog}
    </>
  );
});
