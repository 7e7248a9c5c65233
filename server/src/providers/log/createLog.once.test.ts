import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLog } from './createLog.ts';

test("a failed query is logged without its values, even ones that look like a stack's lines", () => {
  let written = '';
  const cause = Object.assign(new Error('duplicate key'), {
    code: '23505',
    detail: 'Key (email)=(pat@example.com)',
  });
  const err = new DrizzleQueryError('insert into yards values ($1)', ['Gate code\n    at 4417'], cause);
  createLog('error', { write: (line) => (written += line) }).error({ err }, 'Request failed');

  expect(JSON.parse(written).err).toMatchObject({
    message: 'Failed query: insert into yards values ($1)',
    stack: expect.arrayContaining([expect.stringContaining('createLog.once.test.ts')]),
    cause: { message: 'duplicate key', code: '23505' },
  });
  expect(written).not.toMatch(/Gate code|at 4417|pat@/);
});
