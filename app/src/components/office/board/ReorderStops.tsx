import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import type { Board, BoardRoute, BoardStop } from '@lawn/domain/types/dispatch';
import type { Day } from '@lawn/domain/types/fields';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import PinIcon from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { useToast } from '../../../providers/feedback/useToast';
import { useBoardText } from '../../../providers/language/translations/useBoardText';
import { useRoadsText } from '../../../providers/language/translations/useRoadsText';
import { useOrderStops, useReleaseStops } from '../../../providers/queries/useRoads';
import { space } from '../../../providers/theme/tokens';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Chip } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { dotted } from '../../ui/dotted';
import { IconButton } from '../../ui/IconButton';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DialogButton } from '../DialogButton';

type DialogProps = { route: BoardRoute; day: Day; stops: BoardStop[]; onClose: () => void };

function ReorderDialog({ route, day, stops, onClose }: DialogProps) {
  const t = useRoadsText();
  const board = useBoardText();
  const toast = useToast();
  const save = useOrderStops(route.mowerId, day);
  const release = useReleaseStops(route.mowerId, day);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  // The board is polled, so a stop may come or go while this is open. A new one goes last.
  const rankOf = ({ orderId }: BoardStop) =>
    chosenIds.includes(orderId) ? chosenIds.indexOf(orderId) : chosenIds.length;
  const shown = [...stops].sort((a, b) => rankOf(a) - rankOf(b));
  const orderIds = shown.map(({ orderId }) => orderId);
  const firstNumber = route.stops.length - stops.length + 1;

  function move(from: number, to: number) {
    const moved = [...orderIds];
    moved.splice(to, 0, ...moved.splice(from, 1));
    setChosenIds(moved);
  }
  function onSuccess() {
    toast(t('reordered'));
    onClose();
  }

  return (
    <Dialog title={t('reorderTitle', { name: route.name })} onClose={onClose}>
      <Text tone="muted">{t('reorderHelp')}</Text>
      {route.stops.some((stop) => stop.status !== 'completed' && !stops.includes(stop)) && (
        <Note>{t('othersFirst')}</Note>
      )}
      <Stack gap="xs">
        {shown.map(({ orderId, line1, customerName }, index) => {
          const address = line1 ?? board('noAddress');
          return (
            <Row key={orderId} gap={0}>
              <Stack grow gap={0}>
                <Text variant="strong">{dotted(String(firstNumber + index), address)}</Text>
                <Note>{customerName}</Note>
              </Stack>
              <IconButton
                icon={ArrowUpIcon}
                label={t('earlier', { address })}
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon={ArrowDownIcon}
                label={t('later', { address })}
                disabled={index === shown.length - 1}
                onPress={() => move(index, index + 1)}
              />
            </Row>
          );
        })}
      </Stack>
      <ButtonRow>
        {stops.some(({ orderPinned }) => orderPinned) && (
          <Button
            writes
            variant="secondary"
            label={t('release')}
            busy={release.isPending}
            onPress={() => release.mutate(undefined, { onSuccess: onClose })}
          />
        )}
        <Button
          writes
          label={t('saveOrder')}
          busy={save.isPending}
          onPress={() => save.mutate({ orderIds }, { onSuccess })}
        />
      </ButtonRow>
    </Dialog>
  );
}

/** Offered for a route with two or more stops that are planned for its day and not yet started. */
export function ReorderStops({ route, day, today }: { route: BoardRoute } & Pick<Board, 'day' | 'today'>) {
  const t = useRoadsText();
  const stops = route.stops.filter(
    (stop) => stop.plannedDate === day && unstartedStatuses.includes(stop.status),
  );
  const isPinned = stops.some(({ orderPinned }) => orderPinned);
  if (day < today || (stops.length < 2 && !isPinned)) return null;
  return (
    <Row wrap gap="sm" style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
      <DialogButton writes variant="secondary" label={t('reorder')}>
        {(close) => <ReorderDialog route={route} day={day} stops={stops} onClose={close} />}
      </DialogButton>
      {isPinned && <Chip icon={PinIcon} label={t('inYourOrder')} />}
    </Row>
  );
}
