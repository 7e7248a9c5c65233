import type { Page } from '@playwright/test';
import type { Audience } from './registeredPaths.ts';

type State = {
  name: string;
  /** As registered: `/orders/:orderId` opens with the first value that parameters.ts gives. */
  path: string;
  reach: (page: Page) => Promise<unknown>;
  /** Where `reach` knows only one language. */
  locale?: 'en-US' | 'es-US';
  isNarrowOnly?: boolean;
};

const press = (name: RegExp) => (page: Page) => page.getByRole('button', { name }).first().click();

const pressInTurn =
  (...names: RegExp[]) =>
  async (page: Page) => {
    for (const name of names) await press(name)(page);
  };

/** Dialogs and steps that have no URL of their own. */
export const states: Record<Audience, State[]> = {
  signedOut: [
    { name: 'errors', path: '/sign-up', reach: press(/^(Sign up|Crear cuenta)$/) },
    { name: 'demo controls', path: '/sign-in', reach: press(/Demo controls|Controles de la demo/) },
    {
      name: 'enter the code',
      path: '/code?email=nobody@example.com',
      reach: press(/Send code|Enviar código/),
    },
  ],
  homeowner: [
    { name: 'which yard', path: '/book', reach: press(/Change|Cambiar/) },
    {
      name: 'a chosen date',
      path: '/book/:yardId/:services/review?every=2',
      reach: press(/first by|la primera/),
    },
    { name: 'errors', path: '/yards/new', reach: press(/^(Continue|Continuar)$/) },
    { name: 'the pin', path: '/yards/:id', reach: press(/Move the pin|Mover el marcador/) },
    {
      name: 'change date',
      path: '/orders',
      reach: pressInTurn(/Payment failed|Pago rechazado/, /Change date|Cambiar fecha/),
    },
    {
      name: 'pay again',
      path: '/orders',
      reach: pressInTurn(/Payment failed|Pago rechazado/, /another card|otra tarjeta/),
    },
    {
      name: 'a low rating',
      path: '/orders/:id',
      reach: async (page) => {
        await page.getByRole('radio', { name: /^2 / }).click();
        await press(/a comment|un comentario/)(page);
      },
    },
    { name: 'errors', path: '/support/new', reach: press(/Send ticket|Enviar solicitud/) },
    { name: 'the question', path: '/account/delete', reach: press(/Delete my account|Eliminar mi cuenta/) },
    { name: 'outbox', path: '/orders', reach: press(/Outbox|Enviados/) },
  ],
  mower: [
    { name: 'weather delay', path: '/jobs/:id', reach: press(/Weather delay|Aplazar por clima/) },
    { name: 'no access', path: '/jobs/:id', reach: press(/Can't get in|No puedo entrar/) },
    { name: 'add a photo', path: '/jobs/:id', reach: press(/Before photo|Foto de antes/) },
    { name: 'the week before', path: '/earnings', reach: press(/Week before|Semana anterior/) },
  ],
  agent: [
    {
      name: 'customer and order',
      path: '/office/inbox/:ticketId?',
      isNarrowOnly: true,
      reach: press(/Customer and order|Cliente y pedido/),
    },
    { name: 'other dates', path: '/office/reports', reach: press(/^(Other dates|Otras fechas)$/) },
    {
      name: 'menu',
      path: '/account',
      isNarrowOnly: true,
      reach: (page) => page.getByRole('tab', { name: /Men[uú]/ }).click(),
    },
  ],
};
