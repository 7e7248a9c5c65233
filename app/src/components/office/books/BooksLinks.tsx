import BookOpenIcon from 'lucide-react-native/icons/book-open';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import { useBooksText } from '../../../providers/language/translations/useBooksText';
import { useNav } from '../../../providers/navigation/useNav';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';

export function BooksLinks() {
  const t = useBooksText();
  const nav = useNav();
  if (!useIsOwner()) return null;
  return (
    <Row wrap stacks gap="sm">
      <Button
        variant="secondary"
        size="small"
        icon={HandCoinsIcon}
        label={t('payTitle')}
        onPress={() => nav.to('Pay')}
      />
      <Button
        variant="secondary"
        size="small"
        icon={BookOpenIcon}
        label={t('title')}
        onPress={() => nav.to('Books')}
      />
    </Row>
  );
}
