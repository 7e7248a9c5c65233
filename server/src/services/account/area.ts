import type { Area } from '../../types/area.ts';
import { deletionPageRoute, meRoutes } from './meRoutes.ts';
import { yardAndCardRoutes } from './yardAndCardRoutes.ts';

export const accountArea: Area = {
  routes(api, deps) {
    meRoutes(api, deps);
    yardAndCardRoutes(api, deps);
  },
  pages: deletionPageRoute,
};
