import { updateMeSchema, userSchema } from '@lawn/domain/types/user';
import { languageSchema } from '@lawn/domain/types/wording';
import { z } from 'zod';
import { deletionPage } from '../../components/pages/deletionPage.ts';
import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { readMe } from '../auth/userView.ts';
import { readCompany } from '../http/readCompany.ts';
import { deleteAccount } from './deleteAccount.ts';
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
  api.delete(
    '/me',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Delete your account', response: { 204: z.undefined() } },
    },
    async ({ caller }, reply) => {
      await deleteAccount(deps, caller);
      return reply.code(204).send();
    },
  );
}

export function deletionPageRoute(site: Api, { db }: Deps) {
  const querystring = z.object({ language: languageSchema.optional().catch(undefined) });
  site.get('/delete-account', { schema: { querystring } }, async ({ query, language }, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(deletionPage(await readCompany(db), query.language ?? language)),
  );
}
