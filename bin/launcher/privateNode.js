import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { run, runNpm, SetUpError } from './run.js';

const cache = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'on-demand-lawn-care');
/** Written last, so that a download that was cut short is never used. */
const pointer = join(cache, 'node-24-path');

export function isRecentEnough(version) {
  const [major, minor] = version.slice(1).split('.').map(Number);
  return major > 24 || (major === 24 && minor >= 12);
}

function fromCondaForge(folder) {
  const prefix = join(folder, 'conda');
  const args = [
    'create',
    '--yes',
    '--quiet',
    '--prefix',
    prefix,
    '--override-channels',
    '--channel',
    'conda-forge',
  ];
  return run('micromamba', [...args, 'nodejs>=24.12,<25'], folder) && join(prefix, 'bin/node');
}

function fromNpm(folder) {
  const program = process.platform === 'win32' ? 'node.exe' : 'node';
  // The package's install script picks the build for this machine.
  const installed = runNpm(['install', 'node@24', '--ignore-scripts=false'], folder);
  return installed && join(folder, 'node_modules/node/bin', program);
}

const works = (node) => isRecentEnough(spawnSync(node, ['--version'], { encoding: 'utf8' }).stdout ?? '');

/** The path of a Node 24 kept for this product alone, fetched on first use. */
export function privateNode() {
  const kept = existsSync(pointer) && readFileSync(pointer, 'utf8');
  if (kept && existsSync(kept)) return kept;

  console.error(`This is Node ${process.versions.node}. Fetching Node 24 into ${cache}, once…`);
  mkdirSync(cache, { recursive: true });
  const folder = mkdtempSync(join(cache, 'node-24-'));
  for (const source of [fromCondaForge, fromNpm]) {
    const node = source(folder);
    if (!node || !works(node)) continue;
    writeFileSync(join(folder, 'path'), node);
    renameSync(join(folder, 'path'), pointer);
    return node;
  }
  rmSync(folder, { recursive: true, force: true });
  throw new SetUpError(
    'Could not fetch Node 24. Install Node 24.12 or later from https://nodejs.org and try again.',
  );
}
