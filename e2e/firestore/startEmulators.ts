import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, realpathSync } from 'node:fs';
import { createServer } from 'node:http';
import { delimiter, join } from 'node:path';
import { json } from 'node:stream/consumers';
import { freePort } from '../../server/test/freePort.ts';

const jarInSdk = '../../platform/cloud-firestore-emulator/cloud-firestore-emulator.jar';
const mainClass = 'com.google.cloud.datastore.emulator.firestore.CloudFirestore';

/** The Firestore emulator of the Google Cloud CLI, where that and Java are installed. */
export function findEmulatorJar() {
  const gcloud = process.env.PATH.split(delimiter)
    .map((folder) => join(folder, 'gcloud'))
    .find(existsSync);
  const jar = gcloud && join(realpathSync(gcloud), jarInSdk);
  return jar && existsSync(jar) && spawnSync('java', ['-version']).status === 0 ? jar : undefined;
}

export async function startFirestore(jar: string, rulesFile: string) {
  const port = await freePort();
  const emulator = spawn('java', [
    '-XX:TieredStopAtLevel=1',
    '-Duser.language=en',
    '-cp',
    jar,
    mainClass,
    '--host',
    '127.0.0.1',
    '--port',
    String(port),
    '--rules',
    rulesFile,
  ]);
  let output = '';
  await new Promise((resolve, reject) => {
    for (const stream of [emulator.stdout, emulator.stderr])
      stream.on('data', (chunk) => (output += chunk).includes('is now running') && resolve(undefined));
    emulator.on('exit', () => reject(new Error(`The Firestore emulator stopped:\n${output}`)));
  });
  return { port, stop: () => emulator.kill('SIGKILL') };
}

const encoded = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');

/** Stands in for Firebase Auth: it swaps a custom token for the unsigned kind that the emulator takes. */
export async function startAuthStandIn(projectId: string) {
  const deletedUsers = [];
  const claimsOf = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
  const answers = {
    signInWithCustomToken({ token }) {
      const { uid, claims, iat, exp } = claimsOf(token);
      const identity = { ...claims, sub: uid, user_id: uid, aud: projectId, iat, exp };
      return {
        idToken: `${encoded({ alg: 'none', type: 'JWT' })}.${encoded(identity)}.`,
        refreshToken: 'unused',
        expiresIn: '3600',
      };
    },
    lookup: ({ idToken }) => ({ users: [{ localId: claimsOf(idToken).sub }] }),
    delete: ({ localId }) => (deletedUsers.push(localId), {}),
  };
  const server = createServer(async (request, reply) => {
    const answer = answers[/accounts:(\w+)/.exec(request.url)[1]](await json(request));
    reply.setHeader('content-type', 'application/json').end(JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { port: server.address().port, deletedUsers, stop: () => server.close().closeAllConnections() };
}
