import { build } from 'esbuild';
import { join } from 'node:path';

export type Audience = 'signedOut' | 'homeowner' | 'mower' | 'agent';

/** Runs the app's own list of screens without its components, so that none can be added without being swept. */
export async function registeredPaths(audience: Audience): Promise<string[]> {
  const list = `${audience}Screens`;
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, `../../app/src/components/navigation/${list}.ts`)],
    bundle: true,
    write: false,
    format: 'esm',
    logLevel: 'error',
    plugins: [
      {
        name: 'lists only',
        setup(bundler) {
          bundler.onResolve({ filter: /./ }, ({ path }) =>
            /Screens(\.ts)?$/.test(path) ? null : { path, namespace: 'blank' },
          );
          bundler.onLoad({ filter: /./, namespace: 'blank' }, () => ({ contents: 'module.exports = {}' }));
        },
      },
    ],
  });
  const lists = await import(`data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`);
  return lists[list].map(({ path }) => `/${path}`);
}
