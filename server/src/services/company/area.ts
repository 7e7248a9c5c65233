import type { Area } from '../../types/area.ts';
import { found } from '../http/failures.ts';
import { serve } from '../http/serve.ts';
import { readBrand, readLogo, setLogo } from './logo.ts';
import { changeCompanyRules, readCompanyRules } from './companyRules.ts';
import { readCompany } from './readCompany.ts';
import { readSeason, setSeason } from './season.ts';
import { setCompany } from './setCompany.ts';

export const companyArea: Area = {
  routes(api, deps) {
    serve(api, 'GET /company', () => readCompany(deps.db));
    serve(api, 'GET /season', async () => ({ season: await readSeason(deps.db) }));
    serve(api, 'PUT /season', ({ caller, body }) => setSeason(deps, caller, body));
    serve(api, 'DELETE /season', ({ caller }) => setSeason(deps, caller, null));
    serve(api, 'GET /company/rules', () => readCompanyRules(deps.db));
    serve(api, 'PATCH /company/rules', ({ caller, body }) => changeCompanyRules(deps, caller, body));
    serve(api, 'PUT /company', ({ caller, body }) => setCompany(deps, caller, body));
    serve(api, 'PATCH /company', ({ caller, body }) => setCompany(deps, caller, body));

    serve(api, 'GET /brand', () => readBrand(deps.db));
    serve(api, 'DELETE /brand/logo', ({ caller }) => setLogo(deps, caller, null));
    serve(api, 'GET /brand/logo', async ({ query }, reply) => {
      const { png, version } = found(await readLogo(deps.db));
      if (query.version === version) reply.header('cache-control', 'public, max-age=31536000, immutable');
      // Mail is read on other sites.
      return reply.header('cross-origin-resource-policy', 'cross-origin').type('image/png').send(png);
    });
  },
};
