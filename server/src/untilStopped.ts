const GRACE_MS = 25_000;

/** Resolves when the process is asked to stop, and ends it if stopping then takes too long. */
export function untilStopped(): Promise<void> {
  return new Promise((resolve) => {
    // Ctrl+C arrives from the terminal and again from npm, so a second signal is no reason to hurry.
    const stop = () => {
      setTimeout(() => process.exit(1), GRACE_MS).unref();
      resolve();
    };
    process.on('SIGINT', stop).on('SIGTERM', stop).on('SIGHUP', stop);
  });
}
