import type { Area } from '../../types/area.ts';
import { meRoutes } from './meRoutes.ts';

export const accountArea: Area = {
  routes(api, deps) {
    meRoutes(api, deps);
  },
};
