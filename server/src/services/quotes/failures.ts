import type { QuoteStatus } from '@lawn/domain/types/quote';
import type { Wording } from '@lawn/domain/types/wording';
import { Failure } from '../http/Failure.ts';

const reasons: Record<Exclude<QuoteStatus, 'offered'>, Wording> = {
  requested: { en: 'This quote has no price yet', es: 'Esta cotización aún no tiene precio' },
  accepted: { en: 'This quote was accepted already', es: 'Esta cotización ya se aceptó' },
  declined: { en: 'This quote was declined', es: 'Esta cotización se rechazó' },
  lapsed: { en: 'This quote has lapsed. Ask for a new one', es: 'Esta cotización venció. Pide una nueva' },
  withdrawn: { en: 'This quote was withdrawn', es: 'Esta cotización se retiró' },
};

export const quoteIs = (status: keyof typeof reasons) => new Failure(409, `quote_${status}`, reasons[status]);
