import type { Company } from '@lawn/domain/types/company';
import type { Block } from '../../components/emails/renderEmail.ts';
import { phoneTranslator, translator } from '../../components/wording/translator.ts';
import type { Queryable } from '../../types/database.ts';
import type { Recipient } from './findRecipient.ts';

export type Context = { db: Queryable; now: Date; recipient: Recipient; company: Company };

/** A notice put into words. A push carries the subject and body alone. */
export type Message = {
  subject: string;
  body: string;
  /** A push goes to a signed-in device, so it may say what mail to an unconfirmed address may not. */
  pushBody?: string;
  /** What an email adds below the body. */
  details?: Block[];
  action: { label: string; path: string };
};

/** A customer with no email has no app either, and hears her notices from an agent. */
export const translatorFor = ({ email, language }: Recipient) =>
  (email ? translator : phoneTranslator)(language);
