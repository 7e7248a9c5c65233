import { moveToMondayMorning } from '../../server/test/demoJourney.ts';
import { temporaryDataFolder } from '../../server/test/pgliteTemplate.ts';
import { lawnSource, startProcess } from '../../server/test/startProcess.ts';

/** Runs the real `lawn demo` on a free loopback port, with a data folder of its own. */
export async function startDemo({ seeded = false } = {}) {
  const folder = await temporaryDataFolder();
  const server = await startProcess([lawnSource, 'demo', ...(seeded ? [] : ['--empty'])], {
    DATA_DIR: folder.path,
    WEB_DIR: process.env.WEB_DIR,
  });
  // The made-up town is built around the day on which it is seeded.
  if (!seeded) await moveToMondayMorning(server.url);
  return {
    url: server.url,
    log: () => server.output.stderr,
    async stop() {
      await server.stop('SIGKILL');
      folder[Symbol.dispose]();
    },
  };
}
