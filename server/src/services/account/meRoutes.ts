import { updateMeSchema, userSchema } from '@lawn/domain/types/user';
import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { readMe } from '../auth/userView.ts';
import { updateMe } from './updateMe.ts';

export function meRoutes(api: Api, deps: Deps) {
  api.get(
    '/me',
    { config: { access: 'signedIn' }, schema: { summary: 'Your account', response: { 200: userSchema } } },
    ({ tokenHash }) => readMe(deps.db, tokenHash),
  );
  api.patch(
    '/me',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: "Change your details, or register this device's push token",
        body: updateMeSchema,
        response: { 200: userSchema },
      },
    },
    ({ caller, tokenHash, body }) => updateMe(deps, caller, tokenHash, body),
  );
}
