import { useConfirm } from '../../providers/feedback/useConfirm';
import { useAccountText } from '../../providers/language/translations/useAccountText';
import { useSession } from '../../providers/session/useSession';
import { useUser } from '../../providers/session/useUser';

const nothing = { photos: 0, jobs: 0 };

/** The Mower's code is a separate download. If it cannot be loaded, it has saved no work to count. */
const countUnsent = () =>
  import('../../services/work/countUnsentWork').then(
    ({ countUnsentWork }) => countUnsentWork(),
    () => nothing,
  );

/** Signing out deletes a Mower's unsent work, so it asks first when there is any. */
export function useAskAndSignOut() {
  const t = useAccountText();
  const confirm = useConfirm();
  const { signOut } = useSession();
  const { role } = useUser();
  return async () => {
    const { photos, jobs } = role === 'mower' ? await countUnsent() : nothing;
    const question = {
      title: jobs > 0 ? t('unsentJobs', { count: jobs }) : t('unsentPhotos', { count: photos }),
      message: t('unsentWorkWhy'),
      confirmLabel: t('signOut'),
      danger: true,
    };
    if (photos + jobs === 0 || (await confirm(question))) await signOut();
  };
}
