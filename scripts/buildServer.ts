import { bundle } from './bundle.ts';

await bundle(
  { cli: 'server/src/cli.ts', plannerWorker: 'server/src/services/dispatch/planner/plannerWorker.ts' },
  'dist/server',
);
