import { useSession } from './useSession';

/** For screens that only a signed-in user reaches. */
export function useUser() {
  const { user } = useSession();
  if (!user) throw new Error('useUser needs a signed-in user');
  return user;
}
