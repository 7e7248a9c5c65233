import type { AttemptLimit } from '../rateLimits/attemptLimits.ts';

/** Keeps an account from being used to try out stolen cards, whether by saving them or by paying with them. */
export const failedCards: AttemptLimit = {
  name: 'card',
  most: 10,
  minutes: 24 * 60,
  wording: {
    en: 'An account can have 10 failed card attempts a day. Try again tomorrow, or contact support',
    es: 'Una cuenta puede tener 10 intentos fallidos con tarjeta al día. Inténtalo mañana o escribe a soporte',
  },
};
