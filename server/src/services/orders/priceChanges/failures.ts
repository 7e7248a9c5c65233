import { Failure } from '../../http/Failure.ts';

export const noHigherPrice = () =>
  new Failure(409, 'no_higher_price', {
    en: "The office's prices add nothing to this job for that. Do it as booked, or call the office",
    es: 'Los precios de la oficina no añaden nada a este trabajo por eso. Hazlo como se reservó o llama a la oficina',
  });

export const askedEnough = () =>
  new Failure(409, 'asked_enough', {
    en: 'The customer has been asked about this job too many times already',
    es: 'Ya se le preguntó demasiadas veces al cliente sobre este trabajo',
  });

export const noPriceChange = () =>
  new Failure(409, 'no_price_change', {
    en: 'This order has no new price waiting for an answer',
    es: 'Este pedido no tiene un precio nuevo en espera de respuesta',
  });

export const answeredAlready = () =>
  new Failure(409, 'price_change_answered', {
    en: 'The customer has said yes to the new price',
    es: 'El cliente ya aceptó el precio nuevo',
  });

export const noSizeReported = () =>
  new Failure(409, 'no_size_reported', {
    en: 'Nobody has reported a larger lawn for this order',
    es: 'Nadie ha informado de un césped más grande en este pedido',
  });

export const newTotalNotHeld = (
  code: 'card_declined' | 'payment_not_made',
  beside: Record<string, unknown>,
) =>
  new Failure(
    402,
    code,
    {
      en: "We couldn't hold the new total on your card, so the job stays as booked",
      es: 'No pudimos retener el nuevo total en tu tarjeta, así que el trabajo queda como se reservó',
    },
    { beside },
  );
