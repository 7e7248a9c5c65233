import { yardChangeSchema, yardSchema, yardUseSchema } from '@lawn/domain/types/yard';
import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { idParams } from '../http/validation.ts';
import { changeYard, deleteCard, deleteYard, readYardUse } from './yardAndCardChanges.ts';

const config = { access: 'customer' } as const;

/** These live here, not with yards and cards, because each changes the customer's orders and plans in the same step. */
export function yardAndCardRoutes(api: Api, deps: Deps) {
  api.get(
    '/yards/:id/use',
    {
      config,
      schema: {
        summary: 'Whether an open order keeps a yard from moving',
        params: idParams,
        response: { 200: yardUseSchema },
      },
    },
    ({ caller, params }) => readYardUse(deps, caller, params.id),
  );
  api.patch(
    '/yards/:id',
    {
      config,
      schema: {
        summary: 'Change a yard',
        params: idParams,
        body: yardChangeSchema,
        response: { 200: yardSchema },
      },
    },
    ({ caller, params, body }) => changeYard(deps, caller, params.id, body),
  );
  api.delete(
    '/yards/:id',
    { config, schema: { summary: 'Delete a yard, and end its plans', params: idParams } },
    async ({ caller, params }, reply) => {
      await deleteYard(deps, caller, params.id);
      return reply.code(204).send();
    },
  );
  api.delete(
    '/payment-methods/:id',
    { config, schema: { summary: 'Remove a card', params: idParams } },
    async ({ caller, params }, reply) => {
      await deleteCard(deps, caller, params.id);
      return reply.code(204).send();
    },
  );
}
