// Exports the web app into dist/web, with a Brotli and a gzip copy of each text file for the server to send.
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { appFolder, expoCli, expoEnvironment } from './expo.ts';

const draft = join(appFolder, 'dist/web');
const built = join(appFolder, '../dist/web');

execFileSync(process.execPath, [expoCli, 'export', '--platform', 'web', '--output-dir', draft], {
  cwd: appFolder,
  env: expoEnvironment,
  stdio: 'inherit',
});

// What a launch needs in any role. Maps and live chat are fetched when they are first used.
const scripts = globSync('**/{__*,index-*,*Screens-*}.js', { cwd: draft }).map(
  (file) => `/${file.replaceAll(sep, '/')}`,
);
const worker = join(draft, 'sw.js');
writeFileSync(
  worker,
  readFileSync(worker, 'utf8').replace('scripts = []', `scripts = ${JSON.stringify(scripts)}`),
);

const compressors = { br: promisify(brotliCompress), gz: promisify(gzip) };
await Promise.all(
  globSync('**/*.{js,css,html,json,svg}', { cwd: draft }).flatMap((file) =>
    Object.entries(compressors).map(async ([ending, compress]) =>
      writeFileSync(join(draft, `${file}.${ending}`), await compress(readFileSync(join(draft, file)))),
    ),
  ),
);

rmSync(built, { recursive: true, force: true });
cpSync(draft, built, { recursive: true });
rmSync(draft, { recursive: true });
