import type { Job } from '@lawn/domain/types/order';
import Dog from 'lucide-react-native/icons/dog';
import Fence from 'lucide-react-native/icons/fence';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export const hasGate = ({ gateNotes, hasDog }: Job['yard']) => gateNotes !== '' || hasDog;

export function GateNotes({ yard }: { yard: Job['yard'] }) {
  const t = useJobsText();
  if (!hasGate(yard)) return null;
  return (
    <Card tone="warning" role="group" aria-label={t('gateNotes')}>
      {yard.hasDog && (
        <Row align="start">
          <Icon icon={Dog} tone="warning" size={24} />
          <Text variant="large" tone="warning">
            {t('dog')}
          </Text>
        </Row>
      )}
      {yard.gateNotes !== '' && (
        <Row align="start">
          <Icon icon={Fence} tone="warning" size={24} />
          <Text variant="large" tone="warning">
            {yard.gateNotes}
          </Text>
        </Row>
      )}
    </Card>
  );
}
