import { sql } from 'drizzle-orm';
import type { Area } from '../../types/area.ts';
import { databaseDown } from './failures.ts';
import { sweepOldRequestKeys } from './idempotency.ts';
import { serve } from './serve.ts';

const ok = { status: 'ok' } as const;

export const httpArea: Area = {
  routes(api, { db }) {
    serve(api, 'GET /health', async () => {
      await db.execute(sql`select 1`).catch(() => Promise.reject(databaseDown()));
      return ok;
    });
    // Unlike readiness it ignores the database, whose outage no restart of this process would cure.
    serve(api, 'GET /health/live', async () => ok);
    serve(api, 'GET /openapi.json', async () => api.swagger());
  },
  sweeps: [sweepOldRequestKeys],
};
