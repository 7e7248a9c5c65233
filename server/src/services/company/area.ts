import type { Area } from '../../types/area.ts';
import { serve } from '../http/serve.ts';
import { changeCompanyRules, readCompanyRules } from './companyRules.ts';
import { readCompany } from './readCompany.ts';
import { setCompany } from './setCompany.ts';

export const companyArea: Area = {
  routes(api, deps) {
    serve(api, 'GET /company', () => readCompany(deps.db));
    serve(api, 'GET /company/rules', () => readCompanyRules(deps.db));
    serve(api, 'PATCH /company/rules', ({ caller, body }) => changeCompanyRules(deps, caller, body));
    serve(api, 'PUT /company', ({ caller, body }) => setCompany(deps, caller, body));
    serve(api, 'PATCH /company', ({ caller, body }) => setCompany(deps, caller, body));
  },
};
