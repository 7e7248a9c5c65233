import { expect, it } from 'vitest';
import { operationsIn } from '../../../test/operations.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer();

/** Every list in a JSON schema, however deep, with the way to it. */
function listsIn(schema, path) {
  if (typeof schema !== 'object' || schema === null) return [];
  const inside = Object.entries(schema).flatMap(([key, value]) => listsIn(value, `${path}/${key}`));
  return [schema.type].flat().includes('array') ? [{ path, most: schema.maxItems }, ...inside] : inside;
}

it('every list in every request has a bound', async () => {
  const operations = operationsIn(await ok(t.anonymous.get('/openapi.json')));
  const lists = operations.flatMap(({ name, body, query }) => listsIn({ body, query }, name));
  expect(lists).toContainEqual({ path: 'POST /orders/confirm/body/properties/services', most: 100 });
  expect(lists.filter(({ most }) => !(most <= 5000))).toEqual([]);
  // A reference would hide its lists from this search.
  expect(JSON.stringify(operations)).not.toContain('$ref');
});

it('45,000 services are refused in one line', async () => {
  const pat = await t.aCustomer();
  const { status, body } = await pat.post(
    '/orders/confirm',
    pat.booking({ services: Array(45_000).fill(0) }),
  );
  expect([status, body.error.fields]).toEqual([400, { services: 'Pick at most 100' }]);
});

it('no more than 20 problems are reported, and none repeats much of what was sent', async () => {
  const [agent, pat] = [await t.anAgent(), await t.aCustomer()];
  const many = await agent.post('/office/import', { rows: Array(25).fill({}) });
  expect(Object.keys(many.body.error.fields)).toHaveLength(20);
  const long = await agent.patch(
    `/yards/${pat.yard.id}/prices`,
    { ['x'.repeat(90_000)]: 1 },
    { 'x-customer-id': pat.id },
  );
  expect([long.status, JSON.stringify(long.body).length < 2000]).toEqual([400, true]);
});
