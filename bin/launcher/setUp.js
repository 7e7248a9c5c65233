import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root, run, runNpm, SetUpError } from './run.js';

const steps = {
  packages: {
    doing: 'Installing packages',
    inputs: ['package-lock.json'],
    extra: () => [process.platform, process.arch],
    stamp: 'node_modules/.stamp',
    // Scripts stay off: this package's own `prepare` would start the launcher again.
    run: () => runNpm(['ci', '--ignore-scripts', '--include=dev'], root),
  },
  server: {
    doing: 'Building the server',
    inputs: ['package-lock.json', 'domain/src', 'server/src', 'scripts/buildServer.ts', 'scripts/bundle.ts'],
    stamp: 'dist/server/.stamp',
    run: () => run(process.execPath, ['scripts/buildServer.ts']),
  },
  web: {
    doing: 'Building the web app, which takes a minute or two',
    inputs: ['package-lock.json', 'domain/src', 'app', 'scripts/buildWeb.ts'],
    extra: () =>
      Object.entries(process.env)
        .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
        .sort(),
    stamp: 'dist/web/.stamp',
    run: () => run(process.execPath, ['scripts/buildWeb.ts']),
  },
};

const notAnInput = /^(node_modules|dist|test|checks|ios|android|\.expo)$|\.test\.tsx?$/;

function filesUnder(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  const names = readdirSync(join(root, path)).filter((name) => !notAnInput.test(name));
  return names.sort().flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint({ inputs, extra }) {
  const hash = createHash('sha1').update(JSON.stringify(extra?.() ?? []));
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(join(root, file)));
  return hash.digest('hex');
}

/** Installs the packages and makes the named builds, each only if its inputs have changed. */
export function setUp(builds) {
  for (const step of ['packages', ...builds].map((name) => steps[name])) {
    const stamp = join(root, step.stamp);
    const wanted = fingerprint(step);
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) continue;

    console.error(`${step.doing}…`);
    rmSync(stamp, { force: true });
    if (!step.run()) throw new SetUpError(`${step.doing.split(',')[0]} failed, for the reason above.`);
    writeFileSync(stamp, wanted);
  }
}
