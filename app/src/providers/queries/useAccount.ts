import type { UpdateMe, User } from '@lawn/domain/types/user';
import type { ApiRequest } from '../../services/api';
import { useWrite } from '../api/useWrite';
import { useSession } from '../session/useSession';

const useUserWrite = <Body extends object>(request: ApiRequest) =>
  useWrite<Body, User>((body) => ({ ...request, body }), { store: '/me', onSuccess: useSession().setUser });

export const useUpdateMe = () => useUserWrite<UpdateMe>({ method: 'PATCH', path: '/me' });

export const useAskForOwnCode = () => useWrite(() => ({ path: '/auth/confirm-email' }));

export const useConfirmEmail = () => useUserWrite<{ code: string }>({ path: '/auth/confirm-email' });

export const useChangeEmail = () =>
  useUserWrite<{ email: string; currentPassword: string }>({ path: '/auth/email' });

export const useSetPassword = () =>
  useUserWrite<{ password: string; currentPassword?: string; code?: string }>({ path: '/auth/password' });

export const useDeleteAccount = (onSuccess: () => unknown) =>
  useWrite(() => ({ method: 'DELETE', path: '/me' }), { quiet: true, onSuccess });
