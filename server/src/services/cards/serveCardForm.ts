import type { CardFormQuery } from '@lawn/domain/types/cardForm';
import { dayAt } from '@lawn/domain/services/days';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { cardFormPage } from '../../components/cardForm/cardFormPage.ts';
import type { Deps } from '../../types/deps.ts';
import { readCompany } from '../company/readCompany.ts';

/**
 * The page is public, so that no session token need travel in an address. Its client token names no customer:
 * all that it can do is turn a card into a nonce, which is of use only to someone signed in.
 */
export async function serveCardForm(
  { db, clock, processor, settings }: Deps,
  request: FastifyRequest<{ Querystring: CardFormQuery }>,
  reply: FastifyReply,
) {
  const result = await processor.cardForm();
  const form = result.outcome === 'approved' ? result.form : null;
  const { html, contentSecurityPolicy } = cardFormPage({
    ...request.query,
    language: request.query.language ?? request.language,
    form,
    today: dayAt(clock.now(), (await readCompany(db)).timeZone),
    otherOrigins: settings.otherOrigins ?? [],
  });
  // The policy's frame-ancestors says who may frame the page.
  return reply
    .removeHeader('x-frame-options')
    .header('content-security-policy', contentSecurityPolicy)
    .type('text/html; charset=utf-8')
    .send(html);
}
