const tasks = new Set<() => unknown>();

/** For a service that holds something of the user's outside the cache. */
export function onSignOut(task: () => unknown) {
  tasks.add(task);
  return () => void tasks.delete(task);
}

export const runSignOutTasks = () => Promise.allSettled([...tasks].map(async (task) => await task()));
