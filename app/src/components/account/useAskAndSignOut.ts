import { useConfirm } from '../../providers/feedback/useConfirm';
import { useAccountText } from '../../providers/language/translations/useAccountText';
import { useSession } from '../../providers/session/useSession';
import { useUser } from '../../providers/session/useUser';

/** Only a Mower's app loads the queue. One that could not be loaded holds nothing. */
const countUnsentPhotos = () =>
  import('../../services/photos/photoQueue').then(
    ({ photoQueue }) => photoQueue.list().length,
    () => 0,
  );

/** Signing out deletes a Mower's unsent photos, so it asks first when there are any. */
export function useAskAndSignOut() {
  const t = useAccountText();
  const confirm = useConfirm();
  const { signOut } = useSession();
  const { role } = useUser();
  return async () => {
    const count = role === 'mower' ? await countUnsentPhotos() : 0;
    const question = {
      title: t('unsentPhotos', { count }),
      message: t('unsentPhotosWhy'),
      confirmLabel: t('signOut'),
      danger: true,
    };
    if (count === 0 || (await confirm(question))) await signOut();
  };
}
