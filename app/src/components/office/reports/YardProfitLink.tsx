import LandPlotIcon from 'lucide-react-native/icons/land-plot';
import { useYardProfitText } from '../../../providers/language/translations/useYardProfitText';
import { useNav } from '../../../providers/navigation/useNav';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';

export function YardProfitLink() {
  const t = useYardProfitText();
  const nav = useNav();
  if (!useIsOwner()) return null;
  return (
    <ListGroup>
      <ListItem
        icon={LandPlotIcon}
        title={t('title')}
        subtitle={t('meaning')}
        onPress={() => nav.to('YardProfit')}
      />
    </ListGroup>
  );
}
