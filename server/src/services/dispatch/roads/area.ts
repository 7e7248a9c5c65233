import type { Area } from '../../../types/area.ts';
import { serve } from '../../http/serve.ts';
import { fetchLines } from './fetchLines.ts';
import { fetchTimes } from './fetchTimes.ts';
import { listOffRoad } from './listOffRoad.ts';
import { reviewRoads } from './reviewRoads.ts';

export const roadsArea: Area = {
  routes(api, deps) {
    serve(api, 'GET /office/off-road', () => listOffRoad(deps));
  },
  sweeps: [reviewRoads, fetchTimes, fetchLines],
};
