import Fastify, { type FastifyReply } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../../types/database.ts';
import { readBacklog } from '../jobs/readBacklog.ts';

/** Prometheus metrics, with a server of their own so that they are never on the public port. */
export function createMetrics(database: Database) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const durations = new Histogram({
    name: 'lawn_request_duration_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
    registers,
  });
  const databaseUp = new Gauge({ name: 'lawn_database_up', help: 'Whether the database answers', registers });
  const [waiting, oldest] = [
    { name: 'lawn_jobs_waiting', help: 'Jobs not yet done, those to be tried again included' },
    { name: 'lawn_oldest_job_seconds', help: 'Age of the oldest job not yet done' },
  ].map((gauge) => new Gauge({ ...gauge, labelNames: ['kind'], registers })) as [Gauge, Gauge];

  const server = Fastify().get('/metrics', async (_request, reply) => {
    const backlog = await readBacklog(database).catch(() => null);
    databaseUp.set(backlog ? 1 : 0);
    waiting.reset();
    oldest.reset();
    for (const { kind, count, oldestSeconds } of backlog ?? []) {
      waiting.set({ kind }, count);
      oldest.set({ kind }, oldestSeconds);
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });

  function observe({ request, statusCode: status, elapsedTime }: FastifyReply) {
    const route = request.routeOptions.url ?? 'other';
    durations.observe({ method: request.method, route, status }, elapsedTime / 1000);
  }
  return { server, observe };
}
