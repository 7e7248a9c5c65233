import { Failure } from '../http/Failure.ts';
import { badField } from '../http/failures.ts';

export function emailTaken() {
  const wording = { en: 'That email already has an account', es: 'Ese correo ya tiene una cuenta' };
  return new Failure(409, 'email_taken', wording, { fields: { email: wording } });
}

export const wrongCredentials = () =>
  new Failure(401, 'wrong_credentials', {
    en: "That email and password don't match. Try again, or sign in with a code",
    es: 'El correo y la contraseña no coinciden. Inténtalo de nuevo o entra con un código',
  });

export const deactivated = () =>
  new Failure(401, 'deactivated', {
    en: 'This account has been switched off. Ask the office to switch it back on',
    es: 'Esta cuenta está desactivada. Pide a la oficina que la reactive',
  });

/** One answer for a wrong, used, expired or never sent code, so that it tells nothing about the account. */
export function wrongCode(status: 400 | 401) {
  const wording = {
    en: 'That code is wrong or has expired. Check it, or ask for a new one',
    es: 'Ese código es incorrecto o ya venció. Revísalo o pide uno nuevo',
  };
  return new Failure(status, 'wrong_code', wording, { fields: { code: wording } });
}

export const postalCodeRequired = () =>
  badField('postal_code_required', 'postalCode', {
    en: "To show that it's you, enter your yard's ZIP code",
    es: 'Para confirmar que eres tú, escribe el código postal de tu jardín',
  });

export const wrongPostalCode = () =>
  badField('wrong_postal_code', 'postalCode', {
    en: "That isn't the ZIP code of a yard on this account",
    es: 'Ese código postal no es el de un jardín de esta cuenta',
  });

export const wrongPassword = () =>
  badField('wrong_password', 'currentPassword', {
    en: "That isn't your current password",
    es: 'Esa no es tu contraseña actual',
  });

export const currentPasswordRequired = () =>
  badField('current_password_required', 'currentPassword', {
    en: 'Enter your current password',
    es: 'Escribe tu contraseña actual',
  });
