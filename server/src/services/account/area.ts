import type { Area } from '../../types/area.ts';
import { deletionPageRoute, meRoutes } from './meRoutes.ts';
import { requestRoutes } from './requestRoutes.ts';
import { yardAndCardRoutes } from './yardAndCardRoutes.ts';

export const accountArea: Area = {
  routes(api, deps) {
    meRoutes(api, deps);
    requestRoutes(api, deps);
    yardAndCardRoutes(api, deps);
  },
  pages: deletionPageRoute,
};
