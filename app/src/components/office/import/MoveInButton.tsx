import { useMoveInText } from '../../../providers/language/translations/useMoveInText';
import { useNav } from '../../../providers/navigation/useNav';
import { Button } from '../../ui/Button';

export function MoveInButton() {
  const t = useMoveInText();
  const nav = useNav();
  return <Button variant="secondary" size="small" label={t('open')} onPress={() => nav.to('MoveIn')} />;
}
