import { beforeAll } from 'vitest';
import { ok } from './useTestServer.ts';

const header = 'name,email,phone,address,city,state,zip,size,notes,services,frequency,next date,price';

/** An owner who imports files, whose lines are under the documented columns. */
export function useImports(t) {
  let agent;
  beforeAll(async () => {
    agent = await t.anAgent();
  });

  const previewFile = (file, query = '') =>
    ok(agent.post(`/office/import/preview${query}`, file, { 'content-type': 'text/csv' }));
  const preview = (lines, query = '') => previewFile([header, ...lines].join('\n'), query);
  const save = (rows, options = {}) => ok(agent.post('/office/import', { rows, ...options }));
  const find = async (q) => (await ok(agent.get(`/office/customers?q=${q}`))).items;
  return {
    get agent() {
      return agent;
    },
    ...{ previewFile, preview, save, find },
    bringIn: async (lines, options = {}) => save((await preview(lines)).rows, options),
    async actingFor(q) {
      const [{ id }] = await find(q);
      return { id, ...t.client(agent.token, { 'x-customer-id': id }) };
    },
  };
}
