import { z } from 'zod';
import { brandSchema } from '../brand.ts';
import type { Routes } from './route.ts';

export const brandRoutes = {
  'GET /brand': {
    access: 'public',
    summary: "The company's name, phone and logo",
    replies: { 200: brandSchema },
  },
  'GET /brand/logo': {
    access: 'public',
    summary: "The company's logo, as a PNG",
    query: z.object({ version: z.string().max(64).optional() }),
    replies: {},
  },
  'PUT /brand/logo': {
    access: 'owner',
    summary: 'Set the logo. The body is a JPEG, PNG or WebP file',
    takesFile: true,
    replies: { 200: brandSchema },
  },
  'DELETE /brand/logo': { access: 'owner', summary: 'Remove the logo', replies: { 200: brandSchema } },
} as const satisfies Routes;
