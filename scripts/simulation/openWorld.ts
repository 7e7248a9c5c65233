import { createBraintreeProcessor } from '../../server/src/providers/braintree/createBraintreeProcessor.ts';
import { startBraintreeStandIn } from '../../server/src/providers/braintree/startBraintreeStandIn.ts';
import { geoTimeZones } from '../../server/src/providers/geocoder/geoTimeZones.ts';
import { madeUpWeather } from '../../server/src/providers/weather/madeUpWeather.ts';
import { createSession } from '../../server/src/services/auth/sessions.ts';
import { createMower } from '../../server/src/services/dispatch/team/createMower.ts';
import type { Database } from '../../server/src/types/database.ts';
import type { Job } from '../../server/src/types/jobs.ts';
import { users } from '../../server/src/types/tables/auth.ts';
import { emptyTables } from './emptyTables.ts';
import { moveIn } from './moveIn.ts';
import { SimulatedServer } from './SimulatedServer.ts';
import { Turns } from './Turns.ts';
import type { ApiRequest } from './types.ts';

const serverCount = 4;
/** The socket's own time-out is no timer of ours, so it is put out of reach. */
const timeoutMs = 600_000;
const headcount = { homeowner: 18, mower: 2, agent: 2 };

/** A database, the stand-in and a few server processes, all on one clock that moves only when told. */
export async function openWorld(database: Database) {
  await database.migrate();
  const { db } = database;
  const time = { ms: 0 };
  const clock = { now: () => new Date(time.ms) };
  const standIn = await startBraintreeStandIn({ db, clock });
  const processor = createBraintreeProcessor(standIn.account, { log: { warn() {} }, timeoutMs });
  const turns = new Turns();
  const jobs: Job[] = [];
  const errors: string[] = [];
  const servers = Array.from(
    { length: serverCount },
    () =>
      new SimulatedServer({
        deps: { db, clock, processor, timeZones: geoTimeZones, weather: madeUpWeather(clock) },
        turns,
        onJobs: (queued) => jobs.push(...queued),
        onError: (line) => errors.push(line.trim()),
      }),
  );

  async function mustSend<Body>(request: ApiRequest) {
    const { status, body } = await servers[0]!.send(request);
    if (status >= 300)
      throw new Error(`${request.path} answered ${status}: ${JSON.stringify(body)} ${errors.join()}`);
    return body as Body;
  }

  async function addPeople(role: keyof typeof headcount) {
    const people = [];
    for (let index = 0; index < headcount[role]; index++) {
      // Fixed, since ids that come from an Idempotency-Key are made from these.
      const id = `00000000-0000-4000-8000-${Buffer.from(role).toString('hex', 0, 5)}${10 + index}`;
      await db
        .insert(users)
        .values({ id, role, isOwner: role === 'agent', name: `${role} ${index}`, createdAt: clock.now() });
      if (role === 'mower') await db.transaction((tx) => createMower(tx, id));
      people.push({ id, token: await createSession(db, { id, role }, clock.now()) });
    }
    return people;
  }

  /** Empties everything, and moves new people in. */
  async function reset(startAt: Date) {
    await emptyTables(database);
    time.ms = startAt.getTime();
    standIn.setFaultHook(() => null);

    const [homeowners, mowers, agents] = [
      await addPeople('homeowner'),
      await addPeople('mower'),
      await addPeople('agent'),
    ];
    const tokens = (people: { token: string }[]) => people.map(({ token }) => token);
    const people = await moveIn(mustSend, {
      homeowner: tokens(homeowners),
      mower: tokens(mowers),
      agent: tokens(agents),
    });
    jobs.length = errors.length = 0;
    const mowerOf = (token: string) => mowers.find((mower) => mower.token === token)!.id;
    return {
      people,
      mowerIdByYard: Object.fromEntries(people.homes.map((home) => [home.yardId, mowerOf(home.mowerToken)])),
    };
  }

  return { db, time, clock, standIn, turns, jobs, errors, servers, reset };
}

export type World = Awaited<ReturnType<typeof openWorld>>;
