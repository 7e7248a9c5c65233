import { useEffect } from 'react';
import { shareLanguage } from '../../services/shareLanguage';
import { useApiQuery } from '../api/useApiQuery';
import { useLanguage } from '../language/useLanguage';
import { useSession } from './useSession';

/** Keeps the stored user up to date, and has the server write to them in the language that they last chose. */
export function useFreshUser() {
  const { setUser } = useSession();
  const { choice, language } = useLanguage();
  const { data: user, refetch } = useApiQuery('GET /me', { pollMs: false, persist: false });
  const userId = user?.id;

  useEffect(() => {
    if (user) setUser(user);
  }, [user, setUser]);

  useEffect(() => {
    if (!userId) return;
    // If this fails, the next launch tries again.
    shareLanguage(userId, choice, language).then(
      (wasSent) => void (wasSent && refetch()),
      () => undefined,
    );
  }, [userId, choice, language, refetch]);
}
