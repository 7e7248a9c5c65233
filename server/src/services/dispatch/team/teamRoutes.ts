import type { Mower } from '@lawn/domain/types/team';
import type { Api } from '../../../types/area.ts';
import type { Caller } from '../../../types/caller.ts';
import type { Deps } from '../../../types/deps.ts';
import { serve } from '../../http/serve.ts';
import { pageOfShortList } from '../../http/shortList.ts';
import {
  addTimeOff,
  changeMower,
  deactivateMower,
  inviteAgain,
  inviteMower,
  reactivateMower,
  removeTimeOff,
} from './changeTeam.ts';
import { readMower, readTeam } from './readTeam.ts';

const shownTo = ({ isOwner }: Caller, mower: Mower) =>
  isOwner ? mower : { ...mower, payShareBasisPoints: undefined };

export function teamRoutes(api: Api, deps: Deps) {
  const { db, clock } = deps;
  serve(api, 'GET /mowers', async ({ caller, query }) => {
    const team = await readTeam(db, clock.now());
    return pageOfShortList(
      team.map((mower) => shownTo(caller, mower)),
      query,
    );
  });
  serve(api, 'POST /mowers', ({ caller, body }) => inviteMower(deps, caller, body));
  serve(api, 'GET /mowers/:id', async ({ caller, params }) =>
    shownTo(caller, await readMower(db, clock.now(), params.id)),
  );
  serve(api, 'PATCH /mowers/:id', ({ caller, params, body }) => changeMower(deps, caller, params.id, body));
  serve(api, 'POST /mowers/:id/invite', ({ caller, params }) => inviteAgain(deps, caller, params.id));
  serve(api, 'POST /mowers/:id/deactivate', ({ caller, params }) => deactivateMower(deps, caller, params.id));
  serve(api, 'POST /mowers/:id/reactivate', ({ caller, params }) => reactivateMower(deps, caller, params.id));
  serve(api, 'POST /mowers/:id/time-off', async ({ caller, params, body }) =>
    shownTo(caller, await addTimeOff(deps, caller, params.id, body)),
  );
  serve(api, 'DELETE /mowers/:id/time-off/:timeOffId', async ({ caller, params }) => {
    await removeTimeOff(deps, caller, params.id, params.timeOffId);
  });
}
