import { use } from 'react';
import { SessionContext } from './SessionProvider';

export function useSession() {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider');
  return session;
}
