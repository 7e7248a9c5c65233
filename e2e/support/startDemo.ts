import { lawnSource, startProcess } from '../../server/test/startProcess.ts';
import { temporaryFolder } from '../../server/test/temporaryFolder.ts';

/** Runs the real `lawn demo` on a free loopback port, with a data folder of its own. */
export async function startDemo({ seeded = false } = {}) {
  const folder = temporaryFolder();
  const server = await startProcess([lawnSource, 'demo', ...(seeded ? [] : ['--empty'])], {
    DATA_DIR: folder.path,
    WEB_DIR: process.env.WEB_DIR,
  });
  return {
    url: server.url,
    log: () => server.output.stderr,
    async stop() {
      await server.stop('SIGKILL');
      folder[Symbol.dispose]();
    },
  };
}
