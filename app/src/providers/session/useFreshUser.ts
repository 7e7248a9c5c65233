import type { User } from '@lawn/domain/types/user';
import { useEffect } from 'react';
import { api } from '../../services/api';
import { useApiQuery } from '../api/useApiQuery';
import { useLanguage } from '../language/useLanguage';
import { useSession } from './useSession';

/** Keeps the stored user up to date, and has the server write to them in the app's language. */
export function useFreshUser() {
  const { setUser } = useSession();
  const { language } = useLanguage();
  const { data: user, refetch } = useApiQuery<User>('/me', { pollMs: false, persist: false });
  const isInOtherLanguage = user !== undefined && user.language !== language;

  useEffect(() => {
    if (user) setUser(user);
  }, [user, setUser]);

  useEffect(() => {
    if (!isInOtherLanguage) return;
    // If this fails, the next launch tries again.
    api({ method: 'PATCH', path: '/me', body: { language } }).then(
      () => refetch(),
      () => undefined,
    );
  }, [isInOtherLanguage, language, refetch]);
}
