import { useStartPlansText } from '../../providers/language/translations/useStartPlansText';
import { useNav } from '../../providers/navigation/useNav';
import { usePlans } from '../../providers/queries/usePlans';
import { useActingFor } from '../../providers/session/useActingFor';
import { Banner } from '../ui/Banner';

/** For a customer who signs in without her invitation's link, and might book what her plan already covers. */
export function WaitingPlansNotice() {
  const t = useStartPlansText();
  const nav = useNav();
  const isAgent = Boolean(useActingFor());
  const count = usePlans().items?.filter(({ pauseReason }) => pauseReason === 'imported').length ?? 0;
  if (count === 0 || isAgent) return null;
  return (
    <Banner
      title={t('title', { count })}
      message={t('nothingBooked')}
      action={{ label: t('open', { count }), onPress: () => nav.to('StartPlans') }}
    />
  );
}
