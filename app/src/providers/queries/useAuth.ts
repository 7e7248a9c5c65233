import type { Session } from '@lawn/domain/types/user';
import type { Body } from '../../types/calls';
import { useWrite } from '../api/useWrite';
import { useLanguage } from '../language/useLanguage';
import { useSession } from '../session/useSession';

export function useSignUp() {
  const { language } = useLanguage();
  return useWrite('POST /auth/signup', {
    request: (body: Body<'POST /auth/signup'>) => ({ body: { ...body, language } }),
    onSuccess: useSession().signIn,
  });
}

export const useSignIn = () => useWrite('POST /auth/signin', { onSuccess: useSession().signIn });

export const useAskForCode = () => useWrite('POST /auth/otp', {});

/** Answers a session without adopting it, since a password may have to be chosen first. */
export const useRedeemCode = () =>
  useWrite('POST /auth/otp', { request: (body: Body<'POST /auth/otp'> & { code: string }) => ({ body }) });

export function useChoosePassword({ token }: Session) {
  const { signIn } = useSession();
  return useWrite('POST /auth/password', { token, onSuccess: (user) => signIn({ token, user }) });
}
