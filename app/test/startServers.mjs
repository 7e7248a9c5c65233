import { startDemo } from '../../e2e/support/startDemo.ts';

/** One real demo server for each jest worker, since a test may set the card to decline. */
export default async function startServers({ maxWorkers }) {
  globalThis.demos = await Promise.all(Array.from({ length: maxWorkers }, () => startDemo()));
  process.env.DEMO_URLS = globalThis.demos.map((demo) => demo.url).join(' ');
}
