import { eq } from 'drizzle-orm';
import type { Api, Area } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { sessions } from '../../types/tables/auth.ts';
import { serve } from '../http/serve.ts';
import { networkOf } from '../rateLimits/networkOf.ts';
import { changeEmail, confirmEmail, requestOwnCode, setPassword } from './credentials.ts';
import { sweepFormerEmails } from './leaveEmail.ts';
import { requestCode, sendRequestedCode, sweepCodes } from './sendCodes.ts';
import { endSessions, sweepIdleSessions } from './sessions.ts';
import { signIn, signUp } from './signIn.ts';
import { signInByCode } from './signInByCode.ts';

function publicRoutes(api: Api, deps: Deps) {
  serve(api, 'POST /auth/signup', ({ body, ip, language }) =>
    signUp(deps, networkOf(ip), { language, ...body }),
  );
  serve(api, 'POST /auth/signin', ({ body, ip }) => signIn(deps, networkOf(ip), body));
  serve(api, 'POST /auth/otp', async ({ body: { email, code, postalCode }, ip }, reply) => {
    const attempter = { email, network: networkOf(ip) };
    if (code) return signInByCode(deps, attempter, { code, postalCode });
    await requestCode(deps, attempter);
    reply.code(202);
    return {};
  });
}

function signedInRoutes(api: Api, deps: Deps) {
  serve(api, 'POST /auth/signout', async ({ caller, tokenHash }) => {
    await deps.db.transaction((tx) =>
      endSessions(tx, deps, caller.userId, eq(sessions.tokenHash, tokenHash)),
    );
  });
  serve(api, 'POST /auth/confirm-email', async (request, reply) => {
    if (request.body.code) return confirmEmail(deps, request, request.body.code);
    await requestOwnCode(deps, request);
    reply.code(202);
    return {};
  });
  serve(api, 'POST /auth/password', (request) => setPassword(deps, request, request.body));
  serve(api, 'POST /auth/email', (request) => changeEmail(deps, request, request.body));
}

export const authArea: Area = {
  routes(api, deps) {
    publicRoutes(api, deps);
    signedInRoutes(api, deps);
  },
  jobs: { sendCode: sendRequestedCode },
  sweeps: [sweepCodes, sweepIdleSessions, sweepFormerEmails],
};
