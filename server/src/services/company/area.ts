import type { Area } from '../../types/area.ts';
import { serve } from '../http/serve.ts';
import { readCompany } from './readCompany.ts';
import { setCompany } from './setCompany.ts';

export const companyArea: Area = {
  routes(api, deps) {
    serve(api, 'GET /company', () => readCompany(deps.db));
    serve(api, 'PUT /company', ({ caller, body }) => setCompany(deps, caller, body));
    serve(api, 'PATCH /company', ({ caller, body }) => setCompany(deps, caller, body));
  },
};
