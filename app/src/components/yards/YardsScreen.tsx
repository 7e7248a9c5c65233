import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import { useYardsText } from '../../providers/language/translations/useYardsText';
import { useNav } from '../../providers/navigation/useNav';
import { useYards } from '../../providers/queries/useYards';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ListItem } from '../ui/ListItem';
import { ListScreen } from '../ui/ListScreen';
import { NoYards } from './NoYards';
import { useYardSummary } from './useYardSummary';
import { isBookable, pinOf, streetOf } from './yardFacts';

export function YardsScreen() {
  const t = useYardsText();
  const nav = useNav();
  const summaryOf = useYardSummary();
  const query = useYards();
  const yards = query.data?.items;
  return (
    <ListScreen
      title={t('title')}
      query={query}
      items={yards}
      empty={<NoYards />}
      footer={
        yards?.length ? <Button label={t('add')} icon={Plus} onPress={() => nav.to('AddYard')} /> : undefined
      }
      renderItem={(yard) => (
        <ListItem
          icon={House}
          title={streetOf(yard)}
          subtitle={summaryOf(yard)}
          trailing={
            isBookable(yard) ? undefined : (
              <Chip tone="warning" label={t(pinOf(yard) ? 'notServed' : 'needsPin')} />
            )
          }
          onPress={() => nav.to('EditYard', { id: yard.id })}
        />
      )}
    />
  );
}
