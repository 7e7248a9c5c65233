import { build } from 'esbuild';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../package.json' with { type: 'json' };

const root = join(import.meta.dirname, '..');

/** Bundles entry points of the server, with `domain` inside, and resolves with their folder. */
export async function bundle(entryPoints: Record<string, string>, folder: string): Promise<string> {
  const outdir = join(root, folder);
  rmSync(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints,
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
    // Drizzle is hundreds of small files, and reading them one by one would be a third of start-up.
    external: Object.keys(manifest.dependencies).filter((name) => name !== 'drizzle-orm'),
    logLevel: 'warning',
  });
  return outdir;
}
