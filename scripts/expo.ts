import { createRequire } from 'node:module';
import { join } from 'node:path';

export const appFolder = join(import.meta.dirname, '../app');

/** The script to hand to Node for the `expo` command. */
export const expoCli = createRequire(join(appFolder, 'package.json')).resolve('expo/bin/cli');

/** Keeps Expo from contacting its makers' servers. */
export const expoEnvironment = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
