import { idSchema, pageOf } from '@lawn/domain/types/fields';
import {
  inviteMowerSchema,
  mowerChangeSchema,
  mowerSchema,
  timeOffInputSchema,
} from '@lawn/domain/types/team';
import type { Access, Api } from '../../../types/area.ts';
import type { Deps } from '../../../types/deps.ts';
import { pageOfShortList, shortListQuery } from '../../http/shortList.ts';
import { idParams } from '../../http/validation.ts';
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

const config = { access: ['agent'] satisfies Access };
const ofOneMower = { params: idParams, response: { 200: mowerSchema } };

const actions = [
  { path: 'invite', summary: "Send a Mower's invitation again", act: inviteAgain },
  { path: 'deactivate', summary: 'Sign a Mower out for good, and hand on their jobs', act: deactivateMower },
  { path: 'reactivate', summary: 'Let a Mower work again', act: reactivateMower },
];

export function teamRoutes(api: Api, deps: Deps) {
  const { db, clock } = deps;
  api.get(
    '/mowers',
    {
      config,
      schema: { summary: 'The team', querystring: shortListQuery, response: { 200: pageOf(mowerSchema) } },
    },
    async ({ query }) => pageOfShortList(await readTeam(db, clock.now()), query),
  );
  api.post(
    '/mowers',
    {
      config,
      schema: { summary: 'Invite a Mower', body: inviteMowerSchema, response: { 201: mowerSchema } },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await inviteMower(deps, caller, body)),
  );
  api.get('/mowers/:id', { config, schema: { summary: 'One Mower', ...ofOneMower } }, ({ params }) =>
    readMower(db, clock.now(), params.id),
  );
  api.patch(
    '/mowers/:id',
    {
      config,
      schema: {
        summary: "Change a Mower's details, base, days, hours or pay",
        body: mowerChangeSchema,
        ...ofOneMower,
      },
    },
    ({ caller, params, body }) => changeMower(deps, caller, params.id, body),
  );
  for (const { path, summary, act } of actions) {
    api.post(`/mowers/:id/${path}`, { config, schema: { summary, ...ofOneMower } }, ({ caller, params }) =>
      act(deps, caller, params.id),
    );
  }
  api.post(
    '/mowers/:id/time-off',
    {
      config,
      schema: {
        summary: 'Give a Mower time off, and hand on their jobs',
        params: idParams,
        body: timeOffInputSchema,
        response: { 201: mowerSchema },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply.code(201).send(await addTimeOff(deps, caller, params.id, body)),
  );
  api.delete(
    '/mowers/:id/time-off/:timeOffId',
    { config, schema: { summary: 'Take time off back', params: idParams.extend({ timeOffId: idSchema }) } },
    async ({ caller, params }, reply) => {
      await removeTimeOff(deps, caller, params.id, params.timeOffId);
      return reply.code(204).send();
    },
  );
}
