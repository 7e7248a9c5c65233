import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

export class SetUpError extends Error {}

/** Says whether the program succeeded. All that it prints is progress, and so goes to standard error. */
export function run(program, args, cwd = root) {
  return spawnSync(program, args, { cwd, stdio: ['ignore', 2, 2] }).status === 0;
}

/** Each flag undoes one that an outer npm may pass down, such as that of a global or a git install. */
export function runNpm(args, prefix) {
  const all = [...args, '--global=false', '--dry-run=false', '--no-audit', '--no-fund', '--prefix', prefix];
  const outerNpm = process.env.npm_execpath;
  return outerNpm?.endsWith('npm-cli.js')
    ? run(process.execPath, [outerNpm, ...all], prefix)
    : run('npm', all, prefix);
}
