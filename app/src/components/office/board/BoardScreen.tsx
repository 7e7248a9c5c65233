import { addDays } from '@lawn/domain/services/days';
import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import { isWet } from '@lawn/domain/services/serviceWindow';
import type { Board } from '@lawn/domain/types/dispatch';
import { daySchema } from '@lawn/domain/types/fields';
import CloudRainIcon from 'lucide-react-native/icons/cloud-rain';
import RouteIcon from 'lucide-react-native/icons/route';
import { useCallback, useState } from 'react';
import { useBoardText } from '../../../providers/language/translations/useBoardText';
import { useRoadsText } from '../../../providers/language/translations/useRoadsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useBoard, useReopenDay } from '../../../providers/queries/useBoard';
import { useCompany } from '../../../providers/queries/useCompany';
import { useExpectedLoad, useOffRoad } from '../../../providers/queries/useRoads';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { capitalized } from '../../ui/capitalized';
import { Chip } from '../../ui/Chip';
import { dotted } from '../../ui/dotted';
import { Note } from '../../ui/Note';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { DayRoutes } from './DayRoutes';
import { OffRoadNotice } from './OffRoadNotice';
import { RainOutDialog } from './RainOutDialog';
import { ReplanNews } from './ReplanNews';
import { stopsInTrouble } from './stopsInTrouble';
import { useWatchedReplan } from './useWatchedReplan';
import { WeeksAhead } from './WeeksAhead';
import { WeekStrip } from './WeekStrip';

function DayChips({ board }: { board: Board }) {
  const t = useBoardText();
  const chanceOn = (day: string) => board.week.find((each) => each.day === day)?.rainChance;
  const chance = chanceOn(board.day);
  const tomorrow = board.day === board.today ? chanceOn(addDays(board.today, 1)) : null;
  const troubleCount = stopsInTrouble(board).length;
  return (
    <>
      {isWet(chance) && <Chip tone="info" icon={CloudRainIcon} label={t('rain', { chance })} />}
      {isWet(tomorrow) && <Chip tone="info" label={t('rainTomorrow', { chance: tomorrow })} />}
      {troubleCount > 0 && <Chip tone="danger" label={t('atRisk', { count: troubleCount })} />}
    </>
  );
}

/** A rained-out day can have some too: those left over from the day before, or moved there by an agent. */
const countUnstarted = ({ routes }: Board) =>
  routes.flatMap(({ stops }) => stops).filter(({ status }) => unstartedStatuses.includes(status)).length;

function RainedOutBanner({ board }: { board: Board }) {
  const t = useBoardText();
  const reopen = useReopenDay(board.day);
  const count = countUnstarted(board);
  return (
    <Banner
      icon={CloudRainIcon}
      title={t('rainedOut')}
      message={count > 0 ? t('leftOnRainedOut', { count }) : t('rainedOutMessage')}
      action={{ label: t('reopen'), writes: true, busy: reopen.isPending, onPress: () => reopen.mutate() }}
    />
  );
}

export function BoardScreen() {
  const t = useBoardText();
  const formats = useFormats();
  const nav = useNav();
  const { day, mower } = useParams<'Board'>();
  const query = useBoard(daySchema.safeParse(day).data);
  const timeZone = useCompany().data?.timeZone;
  const roads = useRoadsText();
  const offRoad = useOffRoad().data;
  const load = useExpectedLoad().data;
  const replan = useWatchedReplan(query.refetch);
  const [rainOutDay, setRainOutDay] = useState<string>();
  const known = query.data;
  const expectedCount = load?.days.find((each) => each.day === known?.day)?.expectedCount ?? 0;
  const title = known ? formats.day(known.day, 'long') : t('title');

  const { isBusy, dismiss } = replan;
  const today = known?.today;
  const showDay = useCallback(
    (picked: string) => {
      if (!isBusy) dismiss();
      nav.setParams({ day: picked === today ? undefined : picked });
    },
    [isBusy, dismiss, nav, today],
  );
  const showMower = useCallback((id?: string) => nav.setParams({ mower: id }), [nav]);

  const actions = known && (
    <Row wrap gap="sm">
      <DayChips board={known} />
      <Row wrap gap="sm" align="start" style={{ maxWidth: '100%' }}>
        {known.day >= known.today && (!known.rainedOut || countUnstarted(known) > 0) && (
          <Button
            writes
            variant="secondary"
            size="small"
            label={t('rainOut')}
            disabled={query.isPlaceholderData}
            onPress={() => setRainOutDay(known.day)}
          />
        )}
        <Button
          writes
          size="small"
          icon={RouteIcon}
          label={t(isBusy ? 'replanBusy' : 'replan')}
          busy={isBusy}
          onPress={replan.start}
        />
      </Row>
    </Row>
  );

  return (
    <Screen width="full" title={capitalized(title)} accessory={actions} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(board) => (
          <>
            <WeekStrip board={board} load={load} onChange={showDay} />
            <ReplanNews replan={replan} />
            {board.rainedOut && board.day >= board.today && <RainedOutBanner board={board} />}
            {expectedCount > 0 && <Banner message={roads('dueByDay', { count: expectedCount })} />}
            <DayRoutes board={board} mowerId={mower} onMowerChange={showMower} />
            {offRoad && <OffRoadNotice offRoad={offRoad} />}
            <Note>
              {dotted(
                replan.last && t('lastReplan', { when: formats.instant(replan.last.finishedAt, timeZone) }),
                offRoad && (offRoad.usesRoads ? roads('onRoads') : t('estimate')),
              )}
            </Note>
            {load?.days.some((each) => each.expectedCount > 0) && <WeeksAhead days={load.days} />}
          </>
        )}
      </QueryView>
      {rainOutDay && <RainOutDialog day={rainOutDay} onClose={() => setRainOutDay(undefined)} />}
    </Screen>
  );
}
