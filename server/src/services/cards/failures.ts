import { Failure } from '../http/Failure.ts';
import { badField } from '../http/failures.ts';

export const mostCards = 20;

export const tooManyCards = () =>
  new Failure(429, 'too_many_cards', {
    en: `An account can have ${mostCards} cards. Remove one first`,
    es: `Una cuenta puede tener ${mostCards} tarjetas. Quita una primero`,
  });

export const cardNotVerified = () =>
  new Failure(402, 'card_declined', {
    en: "Your bank didn't accept this card. Check its details or try another",
    es: 'Tu banco no aceptó esta tarjeta. Revisa los datos o prueba con otra',
  });

export const brandNotTaken = () =>
  badField('card_brand_not_taken', 'nonce', {
    en: "We don't take this brand of card. Try another",
    es: 'No aceptamos esta marca de tarjeta. Prueba con otra',
  });

export const badNonce = () =>
  badField('bad_nonce', 'nonce', {
    en: "We couldn't read that card. Enter it in the card form again",
    es: 'No pudimos leer esa tarjeta. Vuelve a escribirla en el formulario',
  });

export const vaultUnavailable = () =>
  new Failure(503, 'processor_unavailable', {
    en: "We couldn't reach the card processor, so the card wasn't saved. Try again",
    es: 'No pudimos conectar con el procesador de pagos y la tarjeta no se guardó. Inténtalo de nuevo',
  });

export const expiredDefault = () =>
  new Failure(409, 'card_expired', {
    en: 'This card has expired. Choose another',
    es: 'Esta tarjeta está vencida. Elige otra',
  });
