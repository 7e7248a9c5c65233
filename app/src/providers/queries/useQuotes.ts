import type { QuoteQuery } from '@lawn/domain/types/quote';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

const store = 'GET /quotes/:id';

export const useQuotes = (query: Pick<QuoteQuery, 'status'> = {}) =>
  usePagedQuery('GET /quotes', { query, pollMs: 15_000 });

export const useQuote = (id: string) => useApiQuery('GET /quotes/:id', { params: { id }, pollMs: 10_000 });

export const useQuoteCounts = () => useApiQuery('GET /quotes/count', { pollMs: 10_000 }).data;

export const useRequestQuote = () => useWrite('POST /quote-requests', { store });

export const useSuggestWork = (id: string) => useWrite('POST /orders/:id/suggest-work', { params: { id } });

export const useCreateQuote = () => useWrite('POST /quotes', { store });

export const useOfferQuote = (id = '') => useWrite('POST /quotes/:id/offer', { params: { id }, store });

export const useAcceptQuote = (id: string) =>
  useWrite('POST /quotes/:id/accept', { params: { id }, store: 'GET /orders/:id', quiet: true });

export const useCloseQuote = (id: string, how: 'decline' | 'withdraw') =>
  useWrite(`POST /quotes/:id/${how}`, { params: { id }, store });
