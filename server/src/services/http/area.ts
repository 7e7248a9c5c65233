import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Area } from '../../types/area.ts';
import { sweepAttemptCounts } from './attemptLimits.ts';
import { Failure } from './Failure.ts';

const notReady = () =>
  new Failure(503, 'not_ready', { en: 'The database is not answering', es: 'La base de datos no responde' });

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
        await db.execute(sql`select 1`).catch(() => Promise.reject(notReady()));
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
