import { neededSetupSteps } from '@lawn/domain/types/office';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import { useSetupText } from '../../../providers/language/translations/useSetupText';
import { useNav } from '../../../providers/navigation/useNav';
import { useSetup } from '../../../providers/queries/useOffice';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Banner } from '../../ui/Banner';

/** Leads a new owner to the checklist, and is gone once bookings can be taken. */
export function SetupNotice() {
  const t = useSetupText();
  const nav = useNav();
  const setup = useSetup().data;
  const isOwner = useIsOwner();
  if (!isOwner || !setup || setup.isReady) return null;
  const done = neededSetupSteps.filter((step) => setup.done[step]).length;
  return (
    <Banner
      tone="primary"
      icon={ListChecksIcon}
      title={t('noticeTitle')}
      message={t('progress', { done, count: neededSetupSteps.length })}
      action={{ label: t('open'), onPress: () => nav.to('Setup') }}
    />
  );
}
