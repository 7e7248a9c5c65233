import { fileURLToPath } from 'node:url';

/** Resolved through package.json, so that it holds from the source and from the bundle alike. */
export const migrationsFolder = fileURLToPath(
  new URL('..', import.meta.resolve('#migrations/meta/_journal.json')),
);
