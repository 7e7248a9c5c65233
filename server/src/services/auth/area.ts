import {
  changeEmailSchema,
  confirmEmailSchema,
  oneTimeCodeSchema,
  sessionSchema,
  setPasswordSchema,
  signInSchema,
  signUpSchema,
  userSchema,
} from '@lawn/domain/types/user';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Api, Area } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { sessions } from '../../types/tables/auth.ts';
import { networkOf } from '../http/networkOf.ts';
import { changeEmail, confirmEmail, requestOwnCode, setPassword } from './credentials.ts';
import { sweepFormerEmails } from './leaveEmail.ts';
import { requestCode, sendRequestedCode, sweepCodes } from './sendCodes.ts';
import { endSessions, sweepIdleSessions } from './sessions.ts';
import { signIn, signUp } from './signIn.ts';
import { signInByCode } from './signInByCode.ts';

const acceptedSchema = z.object({});

function publicRoutes(api: Api, deps: Deps) {
  const config = { access: 'public' } as const;
  api.post(
    '/auth/signup',
    {
      config,
      schema: { summary: 'Make a homeowner account', body: signUpSchema, response: { 201: sessionSchema } },
    },
    async ({ body, ip, language }, reply) =>
      reply.code(201).send(await signUp(deps, networkOf(ip), { language, ...body })),
  );
  api.post(
    '/auth/signin',
    {
      config,
      schema: { summary: 'Sign in with a password', body: signInSchema, response: { 200: sessionSchema } },
    },
    ({ body, ip }) => signIn(deps, networkOf(ip), body),
  );
  api.post(
    '/auth/otp',
    {
      config,
      schema: {
        summary: 'Ask for a one-time code, or sign in with one',
        body: oneTimeCodeSchema,
        response: { 200: sessionSchema, 202: acceptedSchema },
      },
    },
    async ({ body: { email, code, postalCode }, ip }, reply) => {
      const attempter = { email, network: networkOf(ip) };
      if (code) return signInByCode(deps, attempter, { code, postalCode });
      await requestCode(deps, attempter);
      return reply.code(202).send({});
    },
  );
}

function signedInRoutes(api: Api, deps: Deps) {
  const config = { access: 'signedIn' } as const;
  api.post(
    '/auth/signout',
    { config, schema: { summary: 'End this session, with its pushes', response: { 204: z.undefined() } } },
    async ({ caller, tokenHash }, reply) => {
      await deps.db.transaction((tx) =>
        endSessions(tx, deps, caller.userId, eq(sessions.tokenHash, tokenHash)),
      );
      return reply.code(204).send();
    },
  );
  api.post(
    '/auth/confirm-email',
    {
      config,
      schema: {
        summary: 'Ask for a code, or confirm your email with one',
        body: confirmEmailSchema,
        response: { 200: userSchema, 202: acceptedSchema },
      },
    },
    async (request, reply) => {
      if (request.body.code) return confirmEmail(deps, request, request.body.code);
      await requestOwnCode(deps, request);
      return reply.code(202).send({});
    },
  );
  api.post(
    '/auth/password',
    {
      config,
      schema: {
        summary: 'Set or change your password',
        body: setPasswordSchema,
        response: { 200: userSchema },
      },
    },
    (request) => setPassword(deps, request, request.body),
  );
  api.post(
    '/auth/email',
    {
      config,
      schema: { summary: 'Change your email', body: changeEmailSchema, response: { 200: userSchema } },
    },
    (request) => changeEmail(deps, request, request.body),
  );
}

export const authArea: Area = {
  routes(api, deps) {
    publicRoutes(api, deps);
    signedInRoutes(api, deps);
  },
  jobs: { sendCode: sendRequestedCode },
  sweeps: [sweepCodes, sweepIdleSessions, sweepFormerEmails],
};
