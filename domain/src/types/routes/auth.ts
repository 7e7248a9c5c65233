import { z } from 'zod';
import {
  changeEmailSchema,
  confirmEmailSchema,
  oneTimeCodeSchema,
  sessionSchema,
  setPasswordSchema,
  signInSchema,
  signUpSchema,
  userSchema,
} from '../user.ts';
import { noContent, type Routes } from './route.ts';

const acceptedSchema = z.object({});

export const authRoutes = {
  'POST /auth/signup': {
    access: 'public',
    summary: 'Make a homeowner account',
    body: signUpSchema,
    replies: { 201: sessionSchema },
  },
  'POST /auth/signin': {
    access: 'public',
    summary: 'Sign in with a password',
    body: signInSchema,
    replies: { 200: sessionSchema },
  },
  'POST /auth/otp': {
    access: 'public',
    summary: 'Ask for a one-time code, or sign in with one',
    body: oneTimeCodeSchema,
    replies: { 200: sessionSchema, 202: acceptedSchema },
  },
  'POST /auth/signout': {
    access: 'signedIn',
    summary: 'End this session, with its pushes',
    replies: noContent,
  },
  'POST /auth/confirm-email': {
    access: 'signedIn',
    summary: 'Ask for a code, or confirm your email with one',
    body: confirmEmailSchema,
    replies: { 200: userSchema, 202: acceptedSchema },
  },
  'POST /auth/password': {
    access: 'signedIn',
    summary: 'Set or change your password',
    body: setPasswordSchema,
    replies: { 200: userSchema },
  },
  'POST /auth/email': {
    access: 'signedIn',
    summary: 'Change your email',
    body: changeEmailSchema,
    replies: { 200: userSchema },
  },
} as const satisfies Routes;
