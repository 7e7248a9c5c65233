import { cardFormQuerySchema } from '@lawn/domain/types/cardForm';
import { pageOf } from '@lawn/domain/types/fields';
import { addPaymentMethodSchema, paymentMethodSchema } from '@lawn/domain/types/payment';
import type { Area } from '../../types/area.ts';
import { pageOfShortList, shortListQuery } from '../http/shortList.ts';
import { idParams } from '../http/validation.ts';
import { addCard } from './addCard.ts';
import { asCardAttempt } from './cardAttempts.ts';
import { savedCards } from './savedCards.ts';
import { serveCardForm } from './serveCardForm.ts';
import { setDefaultCard } from './setDefaultCard.ts';
import { sweepVaultDeletions } from './vaultDeletions.ts';

export const cardsArea: Area = {
  routes(api, deps) {
    api.get(
      '/payment-methods',
      {
        config: { access: 'customer' },
        schema: {
          summary: "The customer's cards, newest first",
          querystring: shortListQuery,
          response: { 200: pageOf(paymentMethodSchema) },
        },
      },
      async ({ caller, query }) => pageOfShortList(await savedCards(deps.db, caller.customerId), query),
    );
    api.post(
      '/payment-methods',
      {
        config: { access: 'customer' },
        schema: {
          summary: 'Verify and save the card that a nonce stands for',
          body: addPaymentMethodSchema,
          response: { 201: paymentMethodSchema },
        },
      },
      async ({ caller, body }, reply) =>
        reply.code(201).send(await asCardAttempt(deps, caller, () => addCard(deps, caller, body))),
    );
    api.post(
      '/payment-methods/:id/default',
      {
        config: { access: 'customer' },
        schema: {
          summary: 'Make a card the default',
          params: idParams,
          response: { 200: paymentMethodSchema },
        },
      },
      ({ caller, params }) => setDefaultCard(deps, caller, params.id),
    );
    api.get(
      '/card-form',
      {
        config: { access: 'public' },
        schema: { summary: 'The page that turns a card into a nonce', querystring: cardFormQuerySchema },
      },
      (request, reply) => serveCardForm(deps, request, reply),
    );
  },
  sweeps: [sweepVaultDeletions],
};
