import { readEnvironment, storageEnvironment } from '../../server/src/environment.ts';
import { openDatabase } from '../../server/src/openDatabase.ts';
import { startBraintreeStandIn } from '../../server/src/providers/braintree/startBraintreeStandIn.ts';
import { createLog } from '../../server/src/providers/log/createLog.ts';
import { demoAccounts, demoPassword } from '../../server/src/services/demo/accounts.ts';
import { temporaryDataFolder } from '../../server/test/pgliteTemplate.ts';
import { startPostgres } from '../../server/test/startPostgres.ts';
import { lawnSource, runProcess } from '../../server/test/startProcess.ts';
import { DemoProcess, type Storage } from './DemoProcess.ts';
import type { Dice } from './Dice.ts';
import { describeViolation, findViolations } from './findViolations.ts';
import { headersFor } from './headersFor.ts';
import { lullMs } from './lullMs.ts';
import { moveIn } from './moveIn.ts';
import { readBooks } from './readBooks.ts';
import { count } from './tally.ts';
import { tallyBooks } from './tallyBooks.ts';
import { Town } from './Town.ts';
import type { ApiReply, ApiRequest, MustSend, Tally, Tap } from './types.ts';

const homeownerCount = 12;

async function openStorage(opened: AsyncDisposableStack, isEmbedded: boolean): Promise<Storage> {
  if (!isEmbedded) return { DATABASE_URL: opened.adopt(await startPostgres(), ({ stop }) => stop()).url };
  return { DATA_DIR: opened.use(await temporaryDataFolder()).path };
}

async function gatherPeople(send: MustSend) {
  const tokenFrom = async (path: string, body: Record<string, unknown>) =>
    (await send<{ token: string }>({ method: 'POST', path, body: { ...body, password: demoPassword } }))
      .token;
  const homeowner = [];
  for (let index = 0; index < homeownerCount; index++) {
    homeowner.push(
      await tokenFrom('/auth/signup', { name: `Homeowner ${index}`, email: `h${index}@example.com` }),
    );
  }
  const mower = [await tokenFrom('/auth/signin', { email: demoAccounts.mower.email })];
  const agent = [await tokenFrom('/auth/signin', { email: demoAccounts.agent.email })];
  return moveIn(send, { homeowner, mower, agent });
}

async function booksIn(storage: Storage, now: Date) {
  await using opened = new AsyncDisposableStack();
  const environment = readEnvironment(storageEnvironment, storage);
  const { db } = opened.adopt(await openDatabase(environment, createLog('silent')), (it) => it.close());
  const standIn = opened.adopt(await startBraintreeStandIn({ db, clock: { now: () => now } }), (it) =>
    it.stop(),
  );
  return await readBooks(db, await standIn.ledger());
}

async function reconcileProblems(storage: Storage) {
  const { exitCode, stdout, stderr } = await runProcess([lawnSource, 'reconcile'], storage);
  return exitCode === 0 ? [] : [`lawn reconcile failed: ${stdout}${stderr}`];
}

/** Real server processes on a real database, with a town of people: two processes on PostgreSQL, else one. */
export async function openCluster(opened: AsyncDisposableStack, dice: Dice, isEmbedded: boolean) {
  const storage = await openStorage(opened, isEmbedded);
  const servers = Array.from({ length: isEmbedded ? 1 : 2 }, () => new DemoProcess(storage));
  for (const server of servers) await opened.adopt(server, () => server.stop('SIGKILL')).start();
  const first = servers[0]!;
  const tally: Tally = {};
  let now = new Date();

  async function send(server: DemoProcess, request: ApiRequest): Promise<ApiReply> {
    const { method, path, body } = request;
    if (!server.url) throw new Error('That server is down');
    const reply = await fetch(`${server.url}/api${path}`, {
      method,
      headers: headersFor(request),
      body: JSON.stringify(body),
    });
    now = new Date(reply.headers.get('x-server-time') ?? now);
    return { status: reply.status, body: JSON.parse((await reply.text()) || '{}') as ApiReply['body'] };
  }

  async function mustSend<Body>(request: ApiRequest) {
    const { status, body } = await send(first, request);
    if (status >= 300) throw new Error(`${request.path} answered ${status}: ${JSON.stringify(body)}`);
    return body as Body;
  }

  const town = new Town(await gatherPeople(mustSend), dice, () => now);
  const setMode = (mode: string) => mustSend({ method: 'POST', path: '/demo/processor', body: { mode } });

  async function advance(ms: number) {
    const body = { advanceHours: ms / 3_600_000 };
    now = new Date((await mustSend<{ now: string }>({ method: 'POST', path: '/demo/clock', body })).now);
  }

  async function tap(server: DemoProcess, sent: Tap) {
    const reply = await send(server, sent).catch(() => null);
    count(tally, reply ? 'requests answered' : 'requests cut off');
    town.hear(sent, reply);
    return reply;
  }

  /** Lets everything settle, stops the servers and checks the books. */
  async function finish() {
    await setMode('approve');
    for (const server of servers.slice(1)) await server.stop('SIGTERM');
    for (const ms of lullMs) await advance(ms);
    await first.stop('SIGTERM');

    const books = await booksIn(storage, now);
    tallyBooks(tally, books);
    return [
      ...servers.flatMap(({ errors }) => errors),
      ...findViolations(books, town.journal, now).map(describeViolation),
      ...(await reconcileProblems(storage)),
    ];
  }

  return { servers, town, tally, tap, setMode, advance, finish };
}

export type Cluster = Awaited<ReturnType<typeof openCluster>>;
