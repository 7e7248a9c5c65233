import { languageSchema } from '@lawn/domain/types/wording';
import { z } from 'zod';
import { deletionPage } from '../../components/pages/deletionPage.ts';
import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { readMe } from '../auth/userView.ts';
import { readCompany } from '../company/readCompany.ts';
import { serve } from '../http/serve.ts';
import { deleteAccount } from './deleteAccount.ts';
import { updateMe } from './updateMe.ts';

export function meRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /me', ({ tokenHash }) => readMe(deps.db, tokenHash));
  serve(api, 'PATCH /me', ({ caller, tokenHash, body }) => updateMe(deps, caller, tokenHash, body));
  serve(api, 'DELETE /me', ({ caller }) => deleteAccount(deps, caller));
}

export function deletionPageRoute(site: Api, { db }: Deps) {
  const querystring = z.object({ language: languageSchema.optional().catch(undefined) });
  site.get('/delete-account', { schema: { querystring } }, async ({ query, language }, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(deletionPage(await readCompany(db), query.language ?? language)),
  );
}
