import { formatDay, formatMoney } from '@lawn/domain/services/formats';
import { tipDays } from '@lawn/domain/services/paymentRules';
import type { ServiceWindow } from '@lawn/domain/services/serviceWindow';
import type { OrderStatus } from '@lawn/domain/types/order';
import type { Wording } from '@lawn/domain/types/wording';
import { Failure } from '../http/Failure.ts';
import { badField } from '../http/failures.ts';

const statusWords: Record<OrderStatus, Wording> = {
  pending_payment: { en: 'is waiting for its payment', es: 'está esperando su pago' },
  payment_failed: { en: "isn't paid", es: 'no está pagado' },
  scheduled: { en: "is scheduled and hasn't been started", es: 'está programado y no ha comenzado' },
  rescheduled: { en: "is rescheduled and hasn't been started", es: 'está reprogramado y no ha comenzado' },
  in_progress: { en: 'has been started', es: 'ya comenzó' },
  completed: { en: 'is completed', es: 'está terminado' },
  cancelled: { en: 'is cancelled', es: 'está cancelado' },
};

export const notInThisStatus = (status: OrderStatus) =>
  new Failure(409, 'not_allowed_now', {
    en: `That can't be done, because the order ${statusWords[status].en}`,
    es: `No se puede hacer, porque el pedido ${statusWords[status].es}`,
  });

export const outsideWindow = ({ first, last }: ServiceWindow) =>
  badField('date_outside_window', 'serviceByDate', {
    en: `Pick a date from ${formatDay(first, 'en')} to ${formatDay(last, 'en')}`,
    es: `Elige una fecha entre el ${formatDay(first, 'es')} y el ${formatDay(last, 'es')}`,
  });

export const notServed = () =>
  new Failure(409, 'not_served', {
    en: "We don't serve this address yet",
    es: 'Aún no damos servicio en esta dirección',
  });

export const yardNotPlaced = () =>
  new Failure(409, 'yard_not_placed', {
    en: "Place this yard's pin on the map before booking",
    es: 'Coloca el marcador de este jardín en el mapa antes de reservar',
  });

export const needsQuote = () =>
  new Failure(409, 'needs_quote', {
    en: 'This job has no list price. Ask us for a quote',
    es: 'Este trabajo no tiene precio de lista. Pídenos una cotización',
  });

export const outOfSeason = (name: Wording) =>
  new Failure(409, 'out_of_season', {
    en: `${name.en} isn't offered in that month. Pick another date, or leave it out`,
    es: `${name.es} no se ofrece en ese mes. Elige otra fecha o quita ese servicio`,
  });

export const serviceUnavailable = () =>
  new Failure(409, 'service_unavailable', {
    en: "One of these services isn't offered for this yard right now",
    es: 'Uno de estos servicios no se ofrece ahora para este jardín',
  });

export const cardExpired = () =>
  new Failure(409, 'card_expired', {
    en: 'That card has expired, choose another card',
    es: 'Esa tarjeta venció, elige otra tarjeta',
  });

export const priceMismatch = (totalCents: number) =>
  new Failure(
    409,
    'price_mismatch',
    {
      en: `The total is now ${formatMoney(totalCents, 'en')}. Check it and confirm again`,
      es: `El total ahora es ${formatMoney(totalCents, 'es')}. Revísalo y confirma de nuevo`,
    },
    { beside: { totalCents } },
  );

export const paymentIsDue = (orderId: string) =>
  new Failure(
    409,
    'payment_due',
    {
      en: 'Pay for the last job before booking another',
      es: 'Paga el último trabajo antes de reservar otro',
    },
    { beside: { orderId } },
  );

export const cardDeclined = (beside: Record<string, unknown>) =>
  new Failure(
    402,
    'card_declined',
    { en: 'Card declined, choose another card', es: 'Tarjeta rechazada, elige otra tarjeta' },
    { beside },
  );

export const awaitsCard = () =>
  new Failure(409, 'awaits_card', {
    en: "This job waits for payment, because the customer's card was declined",
    es: 'Este trabajo espera un pago, porque se rechazó la tarjeta del cliente',
  });

export const paymentNotMade = (beside: Record<string, unknown>) =>
  new Failure(
    402,
    'payment_not_made',
    {
      en: "The payment didn't go through, and nothing was charged. Try paying again",
      es: 'El pago no se realizó y no se cobró nada. Intenta pagar de nuevo',
    },
    { beside },
  );

export const processorUnavailable = (beside: Record<string, unknown>) =>
  new Failure(
    503,
    'processor_unavailable',
    {
      en: "We couldn't reach the card processor. Try again: you won't be charged twice",
      es: 'No pudimos comunicarnos con el procesador de pagos. Inténtalo de nuevo: no se te cobrará dos veces',
    },
    { beside },
  );

export const paymentInProgress = () =>
  new Failure(409, 'payment_in_progress', {
    en: 'Another payment on this order is still being checked. Try again later',
    es: 'Aún estamos verificando otro pago de este pedido. Inténtalo más tarde',
  });

export const nothingDue = () =>
  new Failure(409, 'nothing_due', {
    en: 'Nothing is due on this order',
    es: 'No se debe nada en este pedido',
  });

export const notCaptured = () =>
  new Failure(409, 'not_captured', {
    en: "There is nothing to refund, because the card hasn't been charged",
    es: 'No hay nada que reembolsar, porque no se ha cobrado a la tarjeta',
  });

export const refundTooLarge = (refundableCents: number) =>
  new Failure(
    409,
    'refund_too_large',
    {
      en: `At most ${formatMoney(refundableCents, 'en')} is left to refund`,
      es: `Quedan como máximo ${formatMoney(refundableCents, 'es')} por reembolsar`,
    },
    { beside: { refundableCents } },
  );

export const notBooked = () =>
  badField('bad_input', 'undone', {
    en: 'Only a service that was booked can be left undone',
    es: 'Solo se puede dejar sin hacer un servicio reservado',
  });

export const alreadyTipped = () =>
  new Failure(409, 'already_tipped', {
    en: 'This order already has a tip',
    es: 'Este pedido ya tiene propina',
  });

export const tooLateToTip = () =>
  new Failure(409, 'too_late_to_tip', {
    en: `A tip can be added for ${tipDays} days after the job`,
    es: `Se puede dejar propina hasta ${tipDays} días después del trabajo`,
  });

export const nobodyToTip = () =>
  new Failure(409, 'nobody_to_tip', {
    en: 'This job has no Mower to tip',
    es: 'Este trabajo no tiene un jardinero a quien dar propina',
  });

export const redoIsFree = () =>
  new Failure(409, 'redo_is_free', {
    en: 'A return visit is free, and takes no tip',
    es: 'Una visita de repaso es gratis y no admite propina',
  });
