import { PGlite } from '@electric-sql/pglite';
import { existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import manifest from '../../package.json' with { type: 'json' };

/** Creating a database takes PGlite seconds, so each test loads a copy of one empty database. */
export default async function setUpPglite(project: TestProject) {
  const folder = join(import.meta.dirname, '../../.cache');
  const file = join(folder, `empty-pglite-${manifest.dependencies['@electric-sql/pglite']}.tar`);
  if (!existsSync(file)) {
    await using pglite = await PGlite.create();
    mkdirSync(folder, { recursive: true });
    writeFileSync(`${file}.${process.pid}`, await (await pglite.dumpDataDir('none')).bytes());
    renameSync(`${file}.${process.pid}`, file);
  }
  project.provide('emptyPgliteFile', file);
}
