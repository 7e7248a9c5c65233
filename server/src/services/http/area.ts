import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Area } from '../../types/area.ts';
import { sweepAttemptCounts } from './attemptLimits.ts';
import { databaseDown } from './failures.ts';

export const httpArea: Area = {
  routes(api, { db }) {
    api.get(
      '/health',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Whether the server is ready',
          response: { 200: z.object({ status: z.literal('ok') }) },
        },
      },
      async () => {
        await db.execute(sql`select 1`).catch(() => Promise.reject(databaseDown()));
        return { status: 'ok' as const };
      },
    );
    api.get(
      '/openapi.json',
      { config: { access: 'public' }, schema: { summary: 'This description' } },
      async () => api.swagger(),
    );
  },
  sweeps: [sweepAttemptCounts],
};
