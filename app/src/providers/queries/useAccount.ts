import { useWrite } from '../api/useWrite';
import { useSession } from '../session/useSession';

/** Each of these answers with the user, whom the session then adopts. */
const useAdoptUser = () => ({ store: 'GET /me', onSuccess: useSession().setUser }) as const;

export const useUpdateMe = () => useWrite('PATCH /me', useAdoptUser());

export const useAskForOwnCode = () => useWrite('POST /auth/confirm-email', { request: (_: void) => ({}) });

export const useConfirmEmail = () =>
  useWrite('POST /auth/confirm-email', {
    request: (body: { code: string }) => ({ body }),
    ...useAdoptUser(),
  });

export const useChangeEmail = () => useWrite('POST /auth/email', useAdoptUser());

export const useSetPassword = () => useWrite('POST /auth/password', useAdoptUser());

export const useDeleteAccount = (onSuccess: () => unknown) =>
  useWrite('DELETE /me', { quiet: true, onSuccess });
