import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onThePath = (...names: string[]) =>
  (process.env.PATH ?? '').split(delimiter).flatMap((folder) => names.map((name) => join(folder, name)));

const firstPresent = (paths: (string | undefined)[]) => paths.find((path) => path && existsSync(path));

/** CHROMIUM_PATH, else one on the PATH, else the one that `npx playwright install chromium` fetched. */
export const findChromium = () =>
  firstPresent([
    process.env.CHROMIUM_PATH,
    ...onThePath('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    chromium.executablePath(),
  ]);

/** The whole browser builds a window for each test, which takes about a second. Its headless shell builds none. */
export const findChromiumForTests = () =>
  firstPresent([process.env.CHROMIUM_PATH, ...onThePath('chromium-headless-shell')]) ?? findChromium();
