/** Unless the user chose to sign out, their unsent work waits for them to sign in again. */
export type SessionEnd = { keepsUnsentWork: boolean };

type Task = (end: SessionEnd) => unknown;
const tasks = new Set<Task>();

/** For a service that holds something of the user's outside the cache. */
export function onSignOut(task: Task) {
  tasks.add(task);
  return () => void tasks.delete(task);
}

export const runSignOutTasks = (end: SessionEnd) =>
  Promise.allSettled([...tasks].map(async (task) => await task(end)));
