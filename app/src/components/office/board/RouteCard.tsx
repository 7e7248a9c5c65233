import type { BoardRoute } from '@lawn/domain/types/dispatch';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoardText } from '../../../providers/language/translations/useBoardText';
import { useFormats } from '../../../providers/language/useFormats';
import { space } from '../../../providers/theme/tokens';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { InListGroupContext } from '../../ui/ListGroup';
import { Note } from '../../ui/Note';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { dotted } from '../../ui/dotted';
import { Touchable } from '../../ui/Touchable';
import { StopRow } from './StopRow';

type Props = {
  route: BoardRoute;
  color: string | undefined;
  /** On a day that has begun the bar shows progress, and on a later one how full the day is. */
  hasBegun: boolean;
  isOpen: boolean;
  onToggle: () => void;
  onStopPress: (orderId: string) => void;
  /** Shown above the stops while the card is open. */
  tools: ReactNode;
};

export function RouteCard({ route, color, hasBegun, isOpen, onToggle, onStopPress, tools }: Props) {
  const t = useBoardText();
  const formats = useFormats();
  const { name, stops, availableMinutes, driveMinutes } = route;
  const count = stops.length;
  const done = stops.filter((stop) => stop.status === 'completed').length;
  const minutes = driveMinutes + route.workMinutes;
  const isOff = availableMinutes === 0;

  const heading = (
    <Row gap="sm">
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Row wrap gap="sm" style={styles.name}>
        <Text variant="strong">{name}</Text>
        {isOff && <Chip tone={count > done ? 'warning' : 'muted'} label={t('dayOff')} />}
        {!isOff && minutes > availableMinutes && (
          <Chip tone="warning" label={t('over', { time: formats.minutes(minutes - availableMinutes) })} />
        )}
      </Row>
      {count > 0 && <Icon icon={isOpen ? ChevronUpIcon : ChevronDownIcon} tone="muted" />}
    </Row>
  );
  if (count === 0) {
    return (
      <Card gap={2}>
        {heading}
        {!isOff && <Note>{t('nothingPlanned')}</Note>}
      </Card>
    );
  }

  return (
    <Card flush>
      <Touchable aria-expanded={isOpen} onPress={onToggle} style={styles.summary}>
        {heading}
        <Note>
          {dotted(
            hasBegun ? t('progress', { done, count }) : t('stops', { count }),
            t('driving', { time: formats.minutes(driveMinutes) }),
          )}
        </Note>
        {!isOff && (
          <Note>
            {t('load', { time: formats.minutes(minutes), available: formats.minutes(availableMinutes) })}
          </Note>
        )}
        <View style={styles.bar}>
          <ProgressBar
            color={color}
            label={t(hasBegun ? 'progressOf' : 'loadOf', { name })}
            value={hasBegun ? done / count : minutes / availableMinutes}
          />
        </View>
      </Touchable>
      {isOpen && tools}
      <InListGroupContext value>
        {isOpen &&
          stops.map((stop, index) => (
            <Fragment key={stop.orderId}>
              <Divider />
              <StopRow stop={stop} number={index + 1} onPress={() => onStopPress(stop.orderId)} />
            </Fragment>
          ))}
      </InListGroupContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.lg, gap: 2 },
  dot: { width: 12, height: 12, borderRadius: 6 },
  name: { flex: 1 },
  bar: { marginTop: space.sm },
});
