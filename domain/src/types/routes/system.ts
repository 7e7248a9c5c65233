import { z } from 'zod';
import type { Routes } from './route.ts';

export const systemRoutes = {
  'GET /health': {
    access: 'public',
    summary: 'Whether the server is ready',
    replies: { 200: z.object({ status: z.literal('ok') }) },
  },
  'GET /health/live': {
    access: 'public',
    summary: 'Whether the process is running',
    replies: { 200: z.object({ status: z.literal('ok') }) },
  },
  'GET /openapi.json': { access: 'public', summary: 'This description', replies: {} },
  'POST /webhooks/braintree': {
    access: 'public',
    summary: "Braintree's signed news of a dispute",
    consumes: ['application/x-www-form-urlencoded'],
    body: z.object({ bt_signature: z.string(), bt_payload: z.string() }),
    replies: { 200: z.object({}) },
  },
} as const satisfies Routes;
