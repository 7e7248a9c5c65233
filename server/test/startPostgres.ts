import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { chownSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findPostgres } from './findPostgres.ts';
import { freePort } from './freePort.ts';

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a throwaway PostgreSQL on loopback, with any settings besides its defaults. */
export async function startPostgres(settings: Record<string, string | number> = {}) {
  const programs = findPostgres();
  if (!programs)
    throw new Error('PostgreSQL is not installed: `apt install postgresql` or `brew install postgresql`');
  const folder = mkdtempSync(join(tmpdir(), 'lawn-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);

  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const [data, pgCtl] = [join(folder, 'data'), join(programs, 'pg_ctl')];
  const spawning = { ...user, cwd: folder };
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(program, ['-D', data, ...args], spawning);
  const control = async (...args: string[]) =>
    void (await run(pgCtl, '-w', '-l', 'log', '-o', options, ...args));

  await run(
    join(programs, 'initdb'),
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  await control('start');

  // pg_ctl detaches the server, which would outlive a run that is interrupted.
  const exitOnSignal = (signal: NodeJS.Signals) => process.exit(128 + constants.signals[signal]);
  function remove() {
    process.off('exit', remove).off('SIGINT', exitOnSignal).off('SIGTERM', exitOnSignal);
    spawnSync(pgCtl, ['-D', data, '-w', '-m', 'immediate', 'stop'], spawning);
    rmSync(folder, { recursive: true, force: true });
  }
  process.on('exit', remove).on('SIGINT', exitOnSignal).on('SIGTERM', exitOnSignal);

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** The same server, by a way that costs less processor time. */
    socketUrl: `postgres://postgres@localhost:${port}/postgres?host=${folder}`,
    programs,
    /** `immediate` is a crash: nothing is saved, and the next start replays the log. */
    restart: (mode: 'fast' | 'immediate') => control('restart', '-m', mode),
    /** Stops every process of this server where it stands, until the returned function is called. */
    freeze() {
      const postmaster = parseInt(readFileSync(join(data, 'postmaster.pid'), 'utf8'));
      process.kill(postmaster, 'SIGSTOP');
      const children = execFileSync('pgrep', ['-P', String(postmaster)], { encoding: 'utf8' });
      const pids = children.trim().split('\n').map(Number);
      for (const pid of pids) process.kill(pid, 'SIGSTOP');
      return () => [...pids, postmaster].forEach((pid) => process.kill(pid, 'SIGCONT'));
    },
    stop: async () => remove(),
  };
}
