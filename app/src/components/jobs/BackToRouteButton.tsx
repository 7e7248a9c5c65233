import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useNav } from '../../providers/navigation/useNav';
import { Button } from '../ui/Button';

export function BackToRouteButton() {
  const t = useJobsText();
  const nav = useNav();
  return <Button size="big" label={t('backToRoute')} onPress={() => nav.to('Route')} />;
}
