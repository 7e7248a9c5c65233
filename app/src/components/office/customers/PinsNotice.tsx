import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useNav } from '../../../providers/navigation/useNav';
import { useOfficeCounts } from '../../../providers/queries/useOffice';
import { Banner } from '../../ui/Banner';

/** The count is polled more often while the server is still placing pins. */
function FindingPins() {
  const t = useCustomersText();
  const count = useOfficeCounts(1500).data?.pinsBeingFound ?? 0;
  return <Banner icon={MapPinIcon} message={t('pinsBeingFound', { count })} />;
}

export function PinsNotice() {
  const t = useCustomersText();
  const nav = useNav();
  const { pinsToPlace = 0, pinsBeingFound = 0, statesToCheck = 0 } = useOfficeCounts().data ?? {};
  return (
    <>
      {pinsToPlace > 0 && (
        <Banner
          tone="warning"
          icon={MapPinIcon}
          title={t('pinsToPlace', { count: pinsToPlace })}
          action={{ label: t('placePins'), onPress: () => nav.to('Pins') }}
        />
      )}
      {statesToCheck > 0 && (
        <Banner
          tone="warning"
          icon={MapPinIcon}
          title={t('statesToCheck', { count: statesToCheck })}
          action={{ label: t('checkStates'), onPress: () => nav.to('States') }}
        />
      )}
      {pinsBeingFound > 0 && <FindingPins />}
    </>
  );
}
