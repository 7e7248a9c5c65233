import type { Point } from '@lawn/domain/types/address';
import Navigation from 'lucide-react-native/icons/navigation';
import { useToast } from '../../providers/feedback/useToast';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { openDirections } from '../../services/directions';
import { Button } from '../ui/Button';

export function DirectionsButton({ to }: { to: Point }) {
  const t = useJobsText();
  const toast = useToast();
  const open = () => void openDirections(to).catch(() => toast(t('cannotOpenMaps'), 'danger'));
  return <Button size="big" variant="secondary" icon={Navigation} label={t('directions')} onPress={open} />;
}
