import type { AttemptLimit } from '../http/attemptLimits.ts';

export const failedSignIns: AttemptLimit = {
  name: 'sign-in',
  most: 10,
  minutes: 15,
  wording: {
    en: 'That was 10 wrong passwords in 15 minutes. Wait a while, or use a code',
    es: 'Van 10 contraseñas incorrectas en 15 minutos. Espera un poco o usa un código',
  },
};

export const codeRequests: AttemptLimit = {
  name: 'code',
  most: 5,
  minutes: 60,
  wording: {
    en: 'We send at most 5 codes an hour. Use the newest one, or ask again later',
    es: 'Enviamos como máximo 5 códigos por hora. Usa el más reciente o pide otro más tarde',
  },
};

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
