import { Failure } from '../http/Failure.ts';

export const noEmailToInvite = () =>
  new Failure(409, 'no_email', {
    en: 'Add an email first: the invitation is sent there',
    es: 'Primero agrega un correo: la invitación se envía ahí',
  });

export const alreadyUsesApp = () =>
  new Failure(409, 'already_uses_app', {
    en: 'This customer already uses the app',
    es: 'Este cliente ya usa la aplicación',
  });

export function emailNeededToSignIn() {
  const wording = {
    en: 'This customer signs in with their email, so it can be changed but not removed',
    es: 'Este cliente inicia sesión con su correo, así que se puede cambiar, pero no quitar',
  };
  return new Failure(409, 'email_needed', wording, { fields: { email: wording } });
}
