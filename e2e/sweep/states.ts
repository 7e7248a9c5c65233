import type { Page } from '@playwright/test';
import { madeUpCustomers } from '../office/madeUpCustomers.ts';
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

/** The first stop of a later day, which no Mower has finished. */
async function openBoardStop(page: Page) {
  await page
    .getByRole('radio', { name: /, [1-9]\d* (job|trabajo)/, checked: false })
    .first()
    .click();
  await pressInTurn(/\d (stops?|paradas?) ·/, /^1 · /)(page);
}

async function chooseImport(page: Page) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(/CSV/)(page)]);
  await chooser.setFiles(madeUpCustomers('2027-05-07'));
  await page.getByRole('button', { name: /^Continu/ }).waitFor();
}

async function previewImport(page: Page) {
  await chooseImport(page);
  await press(/^Continu/)(page);
  await page.getByRole('checkbox').waitFor();
}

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
    {
      name: 'pause until',
      path: '/plans/:id',
      reach: async (page) => {
        await press(/Pause plan|Pausar plan/)(page);
        await page.getByRole('radio', { name: /Until a date|Hasta una fecha/ }).click();
      },
    },
    {
      name: 'every rhythm',
      path: '/book/:yardId/:services/date?every=1',
      reach: press(/Less often|menos frecuencia/),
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
    { name: 'larger lawn', path: '/jobs/:id', reach: press(/Larger lawn|Césped más grande/) },
    { name: 'suggest work', path: '/jobs/:id', reach: press(/Suggest work|Sugerir trabajo/) },
    { name: 'the week before', path: '/earnings', reach: press(/Week before|Semana anterior/) },
  ],
  agent: [
    { name: 'the season', path: '/office/prices', reach: press(/Edit the season|Editar la temporada/) },
    {
      name: 'a preview',
      path: '/office/prices/raise',
      reach: async (page) => {
        await page.getByRole('textbox').fill('5');
        await page.getByText('→').first().waitFor();
      },
    },
    { name: 'refund', path: '/orders/:id', reach: press(/^(Refund|Reembolsar)$/) },
    { name: 'return visit', path: '/orders/:id', reach: press(/free return visit|repaso gratis/) },
    { name: 'the offer', path: '/office/quotes/:id?', reach: press(/Quote again|Volver a cotizar/) },
    {
      name: 'extra work',
      path: '/office/prices',
      reach: press(/rules for extra work|reglas del trabajo extra/),
    },
    { name: 'selecting', path: '/office/attention', reach: press(/^(Select|Seleccionar)$/) },
    { name: 'new customer', path: '/office/customers', reach: press(/^(New customer|Cliente nuevo)$/) },
    {
      name: 'own prices',
      path: '/office/customers/:id?',
      reach: press(/^(Own prices for|Precios propios de)/),
    },
    { name: 'service', path: '/office/prices', reach: press(/^(Edit Mowing|Editar Corte)$/) },
    { name: 'menu order', path: '/office/prices', reach: press(/^(Change the order|Cambiar el orden)$/) },
    { name: 'minimum', path: '/office/prices', reach: press(/^(Edit the minimum|Editar el mínimo)/) },
    { name: 'company', path: '/office/prices', reach: press(/^(Edit the company|Editar la empresa)$/) },
    { name: 'tax rate', path: '/office/prices', reach: press(/^(Add a tax rate|Agregar un impuesto)$/) },
    {
      name: 'served ZIPs',
      path: '/office/prices',
      reach: press(/^(Edit the served ZIPs|Editar los códigos)/),
    },
    { name: 'columns', path: '/office/import', reach: chooseImport },
    { name: 'preview', path: '/office/import', reach: previewImport },
    {
      name: 'customer and order',
      path: '/office/inbox/:ticketId?',
      isNarrowOnly: true,
      reach: press(/Customer and order|Cliente y pedido/),
    },
    { name: 'rain out', path: '/office/board', reach: press(/Rain out this day|Suspender por lluvia/) },
    { name: 'a stop', path: '/office/board', reach: openBoardStop },
    {
      name: 'move a job',
      path: '/office/board',
      reach: (page) => openBoardStop(page).then(() => press(/Move job|Mover trabajo/)(page)),
    },
    { name: 'invite', path: '/office/team', reach: press(/Invite a Mower|Invitar a un jardinero/) },
    { name: 'edit', path: '/office/team/:id?', reach: press(/Edit Mower|Editar jardinero/) },
    { name: 'time off', path: '/office/team/:id?', reach: press(/Add time off|Agregar tiempo libre/) },
    {
      name: 'base',
      path: '/office/team/:id?',
      reach: pressInTurn(/Change the base|Cambiar la base/, /by address|por dirección/),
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
