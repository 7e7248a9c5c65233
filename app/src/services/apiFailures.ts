import type { FailureBody } from '@lawn/domain/types/fields';
import { isApiFailure, type ApiFailure } from '../types/apiFailure';
import { addTranslations, currentLanguage } from './i18n';

const translators = addTranslations('failure', {
  unreachable: {
    en: "We couldn't reach the server. Check your connection and try again.",
    es: 'No pudimos conectar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
  },
  onDevice: {
    en: "That didn't work on this device. Please try again.",
    es: 'Eso no funcionó en este dispositivo. Inténtalo de nuevo.',
  },
  unexpected: {
    en: 'Something went wrong on our side. Please try again.',
    es: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
  },
});

export const offlineFailure = (): ApiFailure =>
  Object.assign(new Error(translators[currentLanguage()]('unreachable')), { kind: 'offline' as const });

/** `body` has no `error` when a proxy answered in the server's place. */
export function refusal(status: number, body: Partial<FailureBody>): ApiFailure {
  const {
    code = 'unexpected',
    message = translators[currentLanguage()]('unexpected'),
    fields = {},
  } = body.error ?? {};
  return Object.assign(new Error(message), { kind: 'refused' as const, status, code, fields, body });
}

/** Whatever was thrown, as a failure fit to show. A platform's own words are for programmers, so they go to the log. */
export function failureOf(error: unknown): ApiFailure {
  if (isApiFailure(error)) return error;
  console.error(error);
  return refusal(0, { error: { code: 'on_device', message: translators[currentLanguage()]('onDevice') } });
}

/** The server's name for a refusal, and undefined for any other error. */
export const codeOf = (error: unknown) =>
  isApiFailure(error) && error.kind === 'refused' ? error.code : undefined;

export const isNotFound = (error: unknown) =>
  isApiFailure(error) && error.kind === 'refused' && error.status === 404;

/** Whether the same request may work later, as it is. After a 401 that is once its user has signed in again. */
export const mayPassLater = (error: unknown) =>
  isApiFailure(error) &&
  (error.kind === 'offline' || error.status >= 500 || [401, 408, 429].includes(error.status));
