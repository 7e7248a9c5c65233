import type { FastifyRequest } from 'fastify';

export const languageOf = ({ headers }: FastifyRequest) =>
  /^es\b/i.test(headers['accept-language'] ?? '') ? 'es' : 'en';
