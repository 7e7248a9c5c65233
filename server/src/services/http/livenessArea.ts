import { z } from 'zod';
import type { Area } from '../../types/area.ts';

/** Unlike readiness it ignores the database, whose outage no restart of this process would cure. */
export const livenessArea: Area = {
  routes(api) {
    api.get(
      '/health/live',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Whether the process is running',
          response: { 200: z.object({ status: z.literal('ok') }) },
        },
      },
      async () => ({ status: 'ok' as const }),
    );
  },
};
