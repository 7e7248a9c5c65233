import { dayAt } from '@lawn/domain/services/days';
import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import { servicesDone } from '@lawn/domain/services/workDone';
import type { MowerRoute } from '@lawn/domain/types/dispatch';
import type { Page } from '@lawn/domain/types/fields';
import { jobSchema, orderSchema, type Job, type Order, type OrderDetail } from '@lawn/domain/types/order';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { isNotFound } from '../apiFailures';

// A job is on the device in up to three copies: My jobs, a route, and its own screen. Only the one in view is fetched
// often, so what one learns is written to the others, which may next be read with no signal.

type JobList = InfiniteData<Page<Job>>;

export const isJob = (order: OrderDetail): order is OrderDetail & Job =>
  jobStatuses.includes(order.status) && order.yard !== undefined && order.customer !== undefined;

const orderIdOf = ({ queryKey }: Query) => /^\/orders\/([^/]+)$/.exec(String(queryKey[0]))?.[1];

const fieldsOf = <T>(order: OrderDetail, { shape }: { shape: object }) =>
  Object.fromEntries(Object.entries(order).filter(([name]) => name in shape)) as T;

const byDueDate = (a: Order, b: Order) =>
  a.serviceByDate.localeCompare(b.serviceByDate) || a.number - b.number;

/** Edits cached data without renewing its time, so that it still expires a day after it was fetched. */
function amend<T>(client: QueryClient, path: string, change: (data: T) => T) {
  for (const { queryKey, state } of client.getQueryCache().findAll({ queryKey: [path] })) {
    const changed = state.data && change(state.data as T);
    if (changed && JSON.stringify(changed) !== JSON.stringify(state.data))
      client.setQueryData(queryKey, changed, { updatedAt: state.dataUpdatedAt });
  }
}

const isOnRoute = ({ status, plannedDate }: Job, { day, today }: MowerRoute) =>
  day === today
    ? status === 'in_progress' || (plannedDate !== null && plannedDate <= today)
    : status !== 'in_progress' && plannedDate === day;

const isUnderWay = (job: Job) => Number(job.status === 'in_progress');

/** `isGone` picks the jobs that are no longer the Mower's to do. */
function withJobs(route: MowerRoute, jobs: Job[], isGone: (job: Job) => boolean): MowerRoute {
  const kept = route.stops.flatMap(
    (stop) => jobs.find(({ id }) => id === stop.id) ?? (isGone(stop) ? [] : stop),
  );
  const added = jobs.filter((job) => !route.stops.some(({ id }) => id === job.id));
  const stops = [...kept, ...added].filter((job) => isOnRoute(job, route));
  return { ...route, stops: stops.sort((a, b) => isUnderWay(b) - isUnderWay(a)) };
}

function amendMyJobs(client: QueryClient, jobs: Job[], goneIds: string[]) {
  const amended = (items: Job[]) =>
    items
      .filter(({ id }) => !goneIds.includes(id))
      .map((item) => jobs.find(({ id }) => id === item.id) ?? item)
      .sort(byDueDate);
  amend<JobList>(client, '/jobs', (list) => ({
    ...list,
    pages: list.pages.map((page) => ({ ...page, items: amended(page.items) })),
  }));
}

function withFinished(route: MowerRoute, order: OrderDetail): MowerRoute {
  if (!order.completedAt || dayAt(new Date(order.completedAt), order.timeZone) !== route.day) return route;
  const done = { ...fieldsOf<Order>(order, orderSchema), services: servicesDone(order) };
  const finished = [...route.finished.filter(({ id }) => id !== order.id), done];
  return {
    ...route,
    finished: finished.sort((a, b) => `${a.completedAt}`.localeCompare(`${b.completedAt}`)),
  };
}

function followOrder(client: QueryClient, id: string, order: OrderDetail | null) {
  const jobs = order && isJob(order) ? [fieldsOf<Job>(order, jobSchema)] : [];
  amendMyJobs(client, jobs, jobs.length > 0 ? [] : [id]);
  amend<MowerRoute>(client, '/route', (route) => {
    const amended = withJobs(route, jobs, (stop) => stop.id === id);
    return order ? withFinished(amended, order) : amended;
  });
}

/** Drops the cached details of jobs that are over, which would still offer Start and show the gate notes. */
const forgetDetails = (client: QueryClient, isGone: (job: Job) => boolean) =>
  client.removeQueries({
    type: 'inactive',
    predicate(query) {
      const order = orderIdOf(query) && (query.state.data as OrderDetail | undefined);
      return Boolean(order && isJob(order) && isGone(order));
    },
  });

function followMyJobs(client: QueryClient, { pages }: JobList) {
  const jobs = pages.flatMap((page) => page.items);
  const lastLoaded = pages.at(-1)?.nextCursor ? jobs.at(-1) : undefined;
  const isGone = (job: Job) =>
    !jobs.some(({ id }) => id === job.id) && (!lastLoaded || byDueDate(job, lastLoaded) < 0);
  amend<MowerRoute>(client, '/route', (route) => withJobs(route, jobs, isGone));
  forgetDetails(client, isGone);
}

function followRoute(client: QueryClient, route: MowerRoute) {
  const finishedIds = route.finished.map(({ id }) => id);
  amendMyJobs(client, route.stops, finishedIds);
  forgetDetails(client, ({ id }) => finishedIds.includes(id));

  // If the route and My jobs disagree about a stop, the route lacks the facts to correct the list, so it is refetched.
  const [[, list] = []] = client.getQueriesData<JobList>({ queryKey: ['/jobs'] });
  const listed = list?.pages.flatMap((page) => page.items).filter((job) => isOnRoute(job, route)) ?? [];
  const isMissing = (from: Job[]) => (job: Job) => !from.some(({ id }) => id === job.id);
  const isWhole = !list?.pages.at(-1)?.nextCursor;
  if (listed.some(isMissing(route.stops)) || (isWhole && route.stops.some(isMissing(listed))))
    void client.invalidateQueries({ queryKey: ['/jobs'] }, { cancelRefetch: false });
}

/** For an order that was read outside any query. Null is one that has passed to someone else. */
export function showOrderEverywhere(client: QueryClient, id: string, order: OrderDetail | null) {
  followOrder(client, id, order);
  if (order) amend<OrderDetail>(client, `/orders/${id}`, () => order);
  else forgetDetails(client, (job) => job.id === id);
}

/** Keeps a Mower's copies in agreement until the returned function is called. `onFetched` hears of each order read. */
export const keepJobCopiesAgreed = (
  client: QueryClient,
  onFetched: (id: string, order: OrderDetail | null) => void,
) =>
  client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action } = event;
    const query = event.query as Query;
    const id = orderIdOf(query);
    const isFetched = action.type === 'success' && !action.manual;
    if (id && (action.type === 'success' || (action.type === 'error' && isNotFound(action.error)))) {
      const order = action.type === 'success' ? (query.state.data as OrderDetail) : null;
      followOrder(client, id, order);
      if (isFetched || !order) onFetched(id, order);
    } else if (isFetched && query.queryKey[0] === '/jobs') followMyJobs(client, query.state.data as JobList);
    else if (isFetched && query.queryKey[0] === '/route') followRoute(client, query.state.data as MowerRoute);
  });
