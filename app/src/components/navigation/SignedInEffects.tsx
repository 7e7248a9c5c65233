import { usePushes } from '../../providers/push/usePushes';
import { useFreshUser } from '../../providers/session/useFreshUser';
import { useUser } from '../../providers/session/useUser';
import { MowerEffects } from './MowerEffects';
import { OfflineCopy } from './OfflineCopy';

/** Runs for as long as someone is signed in. `useNav` works here. */
export function SignedInEffects() {
  useFreshUser();
  usePushes();
  const { role } = useUser();
  if (role === 'mower') return <MowerEffects />;
  return role === 'homeowner' && <OfflineCopy />;
}
