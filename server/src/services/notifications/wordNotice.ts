import { firstNameOf } from '@lawn/domain/services/formats';
import { eq } from 'drizzle-orm';
import type { Notice } from '../../types/notices.ts';
import { users } from '../../types/tables/auth.ts';
import { ticketMessages, tickets } from '../../types/tables/support.ts';
import { translatorFor, type Context, type Message } from './message.ts';
import { wordDailySummary } from './wordDailySummary.ts';
import { wordInvitation } from './wordInvitation.ts';
import { wordOrderNotice } from './wordOrderNotice.ts';
import { wordPlanNotice } from './wordPlanNotice.ts';
import { wordQuoteNotice } from './wordQuoteNotice.ts';
import { wordRainOut } from './wordVisitDay.ts';
import { wordWakeNotice } from './wordWakeNotice.ts';

type NoticeWith<Field extends string> = Extract<Notice, Record<Field, unknown>>;

async function wordReply({ db, recipient }: Context, { ticketId, messageId }: NoticeWith<'messageId'>) {
  const [reply] = await db
    .select({
      subject: tickets.subject,
      kind: tickets.kind,
      body: ticketMessages.body,
      agentName: users.name,
    })
    .from(ticketMessages)
    .innerJoin(tickets, eq(tickets.id, ticketMessages.ticketId))
    .innerJoin(users, eq(users.id, ticketMessages.authorId))
    .where(eq(ticketMessages.id, messageId));
  if (!reply) return null;
  const t = translatorFor(recipient);
  const answered = t('ticketReply.body', { agent: firstNameOf(reply.agentName) });
  // A chat's subject is its first words, and like any message may hold a gate code.
  const about = reply.kind === 'ticket' ? t('ticketReply.about', { subject: reply.subject }) : null;
  return {
    subject: t('ticketReply.subject'),
    body: recipient.email ? answered : reply.body,
    pushBody: about ? `${answered} ${about}` : answered,
    details: recipient.emailConfirmed ? [about ?? [], reply.body].flat() : [],
    action: { label: t('open.ticket'), path: `/support/${ticketId}` },
  };
}

function wordEmailChanged({ recipient, company }: Context) {
  const t = translatorFor(recipient);
  return {
    subject: t('emailChanged.subject'),
    body: t('emailChanged.body', { company: company.name }),
    action: { label: t('open.signIn'), path: '/' },
  };
}

function wordCardsNotSaving({ recipient }: Context) {
  const t = translatorFor(recipient);
  return {
    subject: t('cardsNotSaving.subject'),
    body: t('cardsNotSaving.body'),
    action: { label: t('open.signIn'), path: '/' },
  };
}

/** Null where there is no longer anything to say. */
export async function wordNotice(context: Context, notice: Notice): Promise<Message | null> {
  if ('orderId' in notice) return wordOrderNotice(context, notice);
  if ('quoteId' in notice) return wordQuoteNotice(context, notice);
  if ('firstDate' in notice) return wordWakeNotice(context, notice);
  if ('planId' in notice) return wordPlanNotice(context, notice);
  switch (notice.kind) {
    case 'rainOut':
      return wordRainOut(context, notice);
    case 'dailySummary':
      return wordDailySummary(context, notice.items);
    case 'ticketReply':
      return wordReply(context, notice);
    case 'emailChanged':
      return wordEmailChanged(context);
    case 'cardsNotSaving':
      return wordCardsNotSaving(context);
    case 'invitation':
      return wordInvitation(context, notice.isReminder);
  }
}
