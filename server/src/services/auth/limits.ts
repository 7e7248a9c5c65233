import type { Deps } from '../../types/deps.ts';
import { perNetwork, type Allowance, type AttemptLimit, type Count } from '../rateLimits/attemptLimits.ts';

/**
 * `visitor` counts one email from one network, `network` all emails from it, and `account` one email from everywhere.
 * The account's limit is higher than a visitor can reach in two windows, so one stranger cannot lock the owner out.
 */
type SignInLimits = Record<'visitor' | 'network' | 'account', AttemptLimit>;

export type Attempter = { email: string; network: string };

export const visitorOf = ({ email, network }: Attempter) => `${email} ${network}`;

export const countsFor = (deps: Deps, limits: SignInLimits, attempter: Attempter): Count[] => [
  [limits.visitor, visitorOf(attempter)],
  ...perNetwork(deps, limits.network, attempter.network),
  [limits.account, attempter.email],
];

export const wrongPasswords: SignInLimits = {
  visitor: {
    name: 'sign-in',
    most: 10,
    minutes: 15,
    wording: {
      en: 'That was 10 wrong passwords in 15 minutes. Wait a while, or use a code',
      es: 'Van 10 contraseñas incorrectas en 15 minutos. Espera un poco o usa un código',
    },
  },
  network: {
    name: 'sign-in-network',
    most: 100,
    minutes: 15,
    wording: {
      en: 'This network has sent 100 wrong passwords in 15 minutes. Wait a while, or use a code',
      es: 'Esta red envió 100 contraseñas incorrectas en 15 minutos. Espera un poco o usa un código',
    },
  },
  account: {
    name: 'sign-in-account',
    most: 30,
    minutes: 15,
    wording: {
      en: 'This email has had 30 wrong passwords in 15 minutes. Wait a while, or use a code',
      es: 'Este correo lleva 30 contraseñas incorrectas en 15 minutos. Espera un poco o usa un código',
    },
  },
};

export const codeRequests: SignInLimits = {
  visitor: {
    name: 'code',
    most: 5,
    minutes: 60,
    wording: {
      en: 'We send at most 5 codes an hour. Use the newest one, or ask again later',
      es: 'Enviamos como máximo 5 códigos por hora. Usa el más reciente o pide otro más tarde',
    },
  },
  network: {
    name: 'code-network',
    most: 60,
    minutes: 60,
    wording: {
      en: 'One network can ask for 60 codes an hour. Try again later, or use mobile data',
      es: 'Desde una misma red se pueden pedir 60 códigos por hora. Inténtalo más tarde o usa datos móviles',
    },
  },
  account: {
    name: 'code-account',
    most: 20,
    minutes: 60,
    wording: {
      en: 'This email has been sent 20 codes in an hour. Use the newest one, or your password',
      es: 'A este correo se enviaron 20 códigos en una hora. Usa el más reciente o tu contraseña',
    },
  },
};

export const wrongCodes: SignInLimits = {
  visitor: {
    name: 'wrong-code',
    most: 15,
    minutes: 24 * 60,
    wording: {
      en: 'That was 15 wrong codes in a day. Use your password or another network, or try again tomorrow',
      es: 'Van 15 códigos incorrectos en un día. Usa tu contraseña u otra red, o inténtalo mañana',
    },
  },
  network: {
    name: 'wrong-code-network',
    most: 60,
    minutes: 60,
    wording: {
      en: 'This network has sent 60 wrong codes in an hour. Try again later, or use mobile data',
      es: 'Esta red envió 60 códigos incorrectos en una hora. Inténtalo más tarde o usa datos móviles',
    },
  },
  account: {
    name: 'wrong-code-account',
    most: 50,
    minutes: 24 * 60,
    wording: {
      en: 'This email has had 50 wrong codes in a day. Use your password, or try again tomorrow',
      es: 'Este correo lleva 50 códigos incorrectos en un día. Usa tu contraseña o inténtalo mañana',
    },
  },
};

/** A visitor's tries since they last asked for a code. Past them even the right code reads as wrong. */
export const codeTries: Allowance = { name: 'code-tries', most: 5, minutes: 10 };

export const emailChanges: AttemptLimit = {
  name: 'email-change',
  most: 5,
  minutes: 60,
  wording: {
    en: 'You can change your email at most 5 times an hour',
    es: 'Puedes cambiar tu correo como máximo 5 veces por hora',
  },
};

export const signUps = (most: number): AttemptLimit => ({
  name: 'sign-up',
  most,
  minutes: 60,
  wording: {
    en: `One network can sign up ${most} times an hour. Try again later`,
    es: `Desde una misma red se pueden crear ${most} cuentas por hora. Inténtalo más tarde`,
  },
});
