// The demo server, restarted on each change, beside Expo for a development build or the browser.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { appFolder, expoCli, expoEnvironment } from './expo.ts';

const EXPO_PORT = '8081';
const { PORT = '3000' } = process.env;

const server = spawn(process.execPath, ['--watch', '--watch-preserve-output', 'server/src/cli.ts', 'demo'], {
  cwd: join(appFolder, '..'),
  env: { ALLOWED_ORIGINS: `http://localhost:${EXPO_PORT}`, ...process.env, PORT },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = spawn(
  process.execPath,
  [expoCli, 'start', '--dev-client', '--port', EXPO_PORT, ...process.argv.slice(2)],
  {
    cwd: appFolder,
    env: { EXPO_PUBLIC_API_URL: `http://localhost:${PORT}/api`, ...expoEnvironment },
    stdio: 'inherit',
  },
);

const stop = () => [server, expo].forEach((child) => child.kill());
process.on('SIGINT', stop).on('SIGTERM', stop);
await Promise.race([once(server, 'exit'), once(expo, 'exit')]);
stop();
