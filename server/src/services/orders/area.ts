import type { Area } from '../../types/area.ts';
import { actionRoutes } from './actionRoutes.ts';
import { orderRoutes } from './orderRoutes.ts';
import { priceChangeRoutes } from './priceChanges/priceChangeRoutes.ts';
import { sweepMoney } from './settling/settleMoney.ts';
import { sweepHolds } from './settling/sweepHolds.ts';
import { sweepOverdue } from './sweepOverdue.ts';
import { workReportRoutes } from './workReports/workReportRoutes.ts';

export const ordersArea: Area = {
  routes(api, deps) {
    orderRoutes(api, deps);
    actionRoutes(api, deps);
    workReportRoutes(api, deps);
    priceChangeRoutes(api, deps);
  },
  sweeps: [sweepHolds, sweepMoney, sweepOverdue],
};
