import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import type { OrderDetail } from '@lawn/domain/types/order';
import { View } from 'react-native';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { Text } from '../ui/Text';
import { useIsOnTheWay } from './useIsOnTheWay';

const steps = ['booked', 'coming', 'working', 'done'] as const;

/** How far a job has come, at a glance. The words beneath say the same, so large text drops its labels. */
export function VisitProgress({ order }: { order: OrderDetail }) {
  const t = useOrdersText();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const isOnTheWay = useIsOnTheWay(order);
  if (!jobStatuses.includes(order.status)) return null;
  const current = order.status === 'in_progress' ? 'working' : isOnTheWay ? 'coming' : 'booked';
  const reached = steps.indexOf(current);
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', { number: reached + 1, total: steps.length, step: t(`step.${current}`) })}
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, index <= reached && styles.reached]} />
          {!isLargeText && (
            <Text
              variant={step === current ? 'label' : 'caption'}
              tone={step === current ? 'primary' : 'muted'}
            >
              {t(`step.${step}`)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  steps: { flexDirection: 'row', gap: space.xs, paddingVertical: space.xs },
  step: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.primary },
}));
