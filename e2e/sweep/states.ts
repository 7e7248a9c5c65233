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
  homeowner: [{ name: 'outbox', path: '/orders', reach: press(/Outbox|Enviados/) }],
  mower: [
    { name: 'weather delay', path: '/jobs/:id', reach: press(/Weather delay|Aplazar por clima/) },
    { name: 'no access', path: '/jobs/:id', reach: press(/Can't get in|No puedo entrar/) },
    { name: 'add a photo', path: '/jobs/:id', reach: press(/Before photo|Foto de antes/) },
    { name: 'the week before', path: '/earnings', reach: press(/Week before|Semana anterior/) },
  ],
  agent: [
    { name: 'other dates', path: '/office/reports', reach: press(/^(Other dates|Otras fechas)$/) },
    {
      name: 'menu',
      path: '/account',
      isNarrowOnly: true,
      reach: (page) => page.getByRole('tab', { name: /Men[uú]/ }).click(),
    },
  ],
};
