import { createRequire } from 'node:module';
import { join } from 'node:path';

/** Resolved through package.json, so that it holds from the source and from the bundle alike. */
export const migrationsFolder = join(
  createRequire(import.meta.url).resolve('#migrations/meta/_journal.json'),
  '../..',
);
