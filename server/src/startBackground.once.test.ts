import { expect, test, vi } from 'vitest';
import { createLog } from './providers/log/createLog.ts';
import { startBackground } from './startBackground.ts';

test('a sweep that hangs or fails holds up no other, and stopping waits for it', async () => {
  const hanging = Promise.withResolvers<number>();
  const busy = vi.fn(async () => 1);
  const stop = await startBackground({
    deps: { log: createLog('silent'), jobs: { start: async () => {} } },
    areas: [{ sweeps: [() => hanging.promise, () => Promise.reject(new Error('No')), busy] }],
  });
  await vi.waitFor(() => expect(busy.mock.calls.length).toBeGreaterThan(2), 10_000);

  const stopping = stop();
  expect(await Promise.race([stopping, new Promise((go) => setImmediate(go, 'waiting'))])).toBe('waiting');
  hanging.resolve(0);
  await stopping;
});
