import type { Session, User } from '@lawn/domain/types/user';
import { useWrite } from '../api/useWrite';
import { useLanguage } from '../language/useLanguage';
import { useSession } from '../session/useSession';

type Credentials = { email: string; password: string };

export function useSignUp() {
  const { language } = useLanguage();
  return useWrite<Credentials & { name: string }, Session>(
    (body) => ({ path: '/auth/signup', body: { ...body, language } }),
    {
      onSuccess: useSession().signIn,
    },
  );
}

export const useSignIn = () =>
  useWrite<Credentials, Session>((body) => ({ path: '/auth/signin', body }), {
    onSuccess: useSession().signIn,
  });

export const useAskForCode = () => useWrite<{ email: string }>((body) => ({ path: '/auth/otp', body }));

/** Answers a session without adopting it, since a password may have to be chosen first. */
export const useRedeemCode = () =>
  useWrite<{ email: string; code: string; postalCode?: string | null }, Session>((body) => ({
    path: '/auth/otp',
    body,
  }));

export function useChoosePassword({ token }: Session) {
  const { signIn } = useSession();
  return useWrite<{ password: string }, User>((body) => ({ path: '/auth/password', body, token }), {
    onSuccess: (user) => signIn({ token, user }),
  });
}
