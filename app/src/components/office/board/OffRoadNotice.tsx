import type { OffRoad } from '@lawn/domain/types/roads';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useRoadsText } from '../../../providers/language/translations/useRoadsText';
import { useNav } from '../../../providers/navigation/useNav';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';
import { dotted } from '../../ui/dotted';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { Text } from '../../ui/Text';

export function OffRoadNotice({ offRoad: { count, places } }: { offRoad: OffRoad }) {
  const t = useRoadsText();
  const nav = useNav();
  const [isOpen, setIsOpen] = useState(false);
  if (count === 0) return null;

  function open({ yardId, userId }: OffRoad['places'][number]) {
    setIsOpen(false);
    if (yardId) nav.to('EditYard', { id: yardId, customerId: userId });
    else nav.to('Team', { id: userId });
  }
  const title = t('offRoad', { count });
  return (
    <>
      <Banner
        tone="warning"
        icon={MapPinIcon}
        title={title}
        action={{ label: t('seeThem'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Dialog dismissable title={title} onClose={() => setIsOpen(false)}>
          <Text tone="muted">{t('offRoadHelp')}</Text>
          <ListGroup>
            {places.map((place) => (
              <ListItem
                key={place.yardId ?? place.userId}
                title={place.line1 ?? t('base')}
                subtitle={dotted(place.name, t(place.problem))}
                onPress={() => open(place)}
              />
            ))}
          </ListGroup>
        </Dialog>
      )}
    </>
  );
}
