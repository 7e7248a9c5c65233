import { useCalendarData } from '../../providers/language/useCalendarData';
import { usePhotoUploads } from '../../providers/photos/usePhotoUploads';
import { usePushes } from '../../providers/push/usePushes';
import { useFreshUser } from '../../providers/session/useFreshUser';
import { useUser } from '../../providers/session/useUser';
import { OfflineCopy } from './OfflineCopy';

/** Runs for as long as someone is signed in. `useNav` works here. */
export function SignedInEffects() {
  useCalendarData();
  useFreshUser();
  usePhotoUploads();
  usePushes();
  return useUser().role === 'homeowner' && <OfflineCopy />;
}
