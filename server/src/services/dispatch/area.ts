import type { Area } from '../../types/area.ts';
import { boardRoutes } from './board/boardRoutes.ts';
import { sweepReplans } from './replan/requestReplan.ts';
import { runReplan } from './replan/runReplan.ts';
import { reviewJobs } from './schedule/reviewJobs.ts';
import { slotOrder, sweepMowerless } from './schedule/slotOrder.ts';
import { dropWeekdays } from './team/dropWeekdays.ts';
import { followSkills } from './team/followSkills.ts';
import { teamRoutes } from './team/teamRoutes.ts';

export const dispatchArea: Area = {
  routes(api, deps) {
    boardRoutes(api, deps);
    teamRoutes(api, deps);
  },
  jobs: { slotOrder, replan: runReplan, dropWeekdays, followSkills },
  sweeps: [sweepMowerless, sweepReplans, reviewJobs],
};
