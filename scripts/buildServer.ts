import { bundle } from './bundle.ts';

await bundle(
  {
    cli: 'server/src/cli.ts',
    plannerWorker: 'server/src/services/dispatch/planner/plannerWorker.ts',
    workbookWorker: 'server/src/services/imports/reading/workbookWorker.ts',
  },
  'dist/server',
);
