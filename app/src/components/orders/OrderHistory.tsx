import type { OrderDetail, StatusEvent } from '@lawn/domain/types/order';
import { View } from 'react-native';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { useFormats } from '../../providers/language/useFormats';
import { makeStyles } from '../../providers/theme/makeStyles';
import { space } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { capitalized } from '../ui/capitalized';
import { Card } from '../ui/Card';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const setbacks: StatusEvent['action'][] = [
  'decline',
  'cancel',
  'weather_delay',
  'no_access',
  'leave_for_office',
];

/** What has happened to an order, oldest first, on the yard's clock. */
export function OrderHistory({ order }: { order: OrderDetail }) {
  const t = useOrdersText();
  const formats = useFormats();
  const styles = useStyles();
  const { fontScale } = useLayout();
  // Placing an order and holding the card are one step to whoever booked it.
  const events = order.events.filter(
    ({ action }, index, all) => action !== 'book' || all[index + 1]?.action !== 'authorize',
  );
  return (
    <Card gap={0} role="list">
      {events.map(({ id, action, reason, serviceByDate, at }, index) => {
        const day = serviceByDate && formats.day(serviceByDate);
        const isRescheduled = action === 'reschedule';
        const isLast = index === events.length - 1;
        return (
          <Row key={id} role="listitem" align="stretch">
            <View style={[styles.rail, { top: 11 * fontScale - dotSize / 2 }]}>
              <View style={[styles.dot, setbacks.includes(action) && styles.setback]} />
              {!isLast && <View style={styles.line} />}
            </View>
            <Stack grow gap={0} style={!isLast && styles.spaced}>
              <Text variant="strong">
                {day && isRescheduled ? t('dateChanged', { day }) : t(`event.${action}`)}
              </Text>
              <Note>{capitalized(formats.instant(at, order.timeZone))}</Note>
              {day && !isRescheduled ? <Text variant="caption">{t('newDate', { day })}</Text> : null}
              {reason ? <Text variant="caption">{reason}</Text> : null}
            </Stack>
          </Row>
        );
      })}
    </Card>
  );
}

const dotSize = 12;

const useStyles = makeStyles((colors) => ({
  rail: { alignItems: 'center' },
  dot: { width: dotSize, height: dotSize, borderRadius: dotSize / 2, backgroundColor: colors.primary },
  setback: { backgroundColor: colors.surface, borderWidth: 3, borderColor: colors.warning },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  spaced: { paddingBottom: space.md },
}));
