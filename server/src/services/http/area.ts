import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Area } from '../../types/area.ts';
import { sweepAttemptCounts } from './attemptLimits.ts';
import { databaseDown } from './failures.ts';
import { sweepOldIntents } from './intents.ts';

const config = { access: 'public' } as const;
const response = { 200: z.object({ status: z.literal('ok') }) };
const ok = { status: 'ok' } as const;

export const httpArea: Area = {
  routes(api, { db }) {
    api.get('/health', { config, schema: { summary: 'Whether the server is ready', response } }, async () => {
      await db.execute(sql`select 1`).catch(() => Promise.reject(databaseDown()));
      return ok;
    });
    // Unlike readiness it ignores the database, whose outage no restart of this process would cure.
    api.get(
      '/health/live',
      { config, schema: { summary: 'Whether the process is running', response } },
      async () => ok,
    );
    api.get('/openapi.json', { config, schema: { summary: 'This description' } }, async () => api.swagger());
  },
  sweeps: [sweepAttemptCounts, sweepOldIntents],
};
