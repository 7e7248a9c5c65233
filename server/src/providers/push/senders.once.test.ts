import { ApnsClient } from 'apns2';
import { initializeApp } from 'firebase-admin/app';
import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { apnsSender } from './apnsSender.ts';
import { fcmSender } from './fcmSender.ts';
import { platformPusher } from './platformPusher.ts';

let request, answer;
const server = createServer(async (incoming, reply) => {
  request = { url: incoming.url, headers: incoming.headers, body: await json(incoming) };
  reply.writeHead(answer.status, { 'content-type': 'application/json' }).end(JSON.stringify(answer.body));
});
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

const message = {
  userId: 'pat',
  title: 'Tu jardín está listo',
  body: 'Échale un vistazo',
  path: '/orders/1',
};

describe('FCM', () => {
  const device = { token: 'android-token', platform: 'android' };
  const httpAgent = Object.assign(new Agent(), {
    createConnection: () => connect(server.address().port, '127.0.0.1'),
  });
  const credential = { getAccessToken: async () => ({ access_token: 'access', expires_in: 3600 }) };
  const app = initializeApp({ projectId: 'demo-lawn', credential, httpAgent });
  const send = fcmSender(async () => app);
  const refusal = (status, name, errorCode) => ({
    status,
    body: {
      error: {
        status: name,
        message: 'Refused',
        details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }],
      },
    },
  });

  it("sends the words, the screen to open and the app's channel", async () => {
    answer = { status: 200, body: { name: 'projects/demo-lawn/messages/1' } };
    expect(await send(device, message)).toBe('sent');
    expect(request).toMatchObject({
      url: '/v1/projects/demo-lawn/messages:send',
      headers: { authorization: 'Bearer access' },
    });
    expect(request.body.message).toEqual({
      token: 'android-token',
      notification: { title: message.title, body: message.body },
      data: { path: '/orders/1' },
      android: { priority: 'high', notification: { channel_id: 'updates' } },
    });
  });

  it('condemns a token for UNREGISTERED, and not for INVALID_ARGUMENT', async () => {
    answer = refusal(404, 'NOT_FOUND', 'UNREGISTERED');
    expect(await send(device, message)).toBe('dead_token');
    answer = refusal(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT');
    await expect(send(device, message)).rejects.toThrow('Refused');
  });
});

describe('APNs', () => {
  const device = { token: 'a1b2c3', platform: 'ios' };
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const settings = {
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    bundleId: 'com.example.lawn',
    sandbox: false,
  };
  const send = apnsSender(settings);
  let host;

  // The SDK fixes its port at 443, so its connection pool is swapped for one to the loopback server.
  beforeAll(() => {
    const realSend = ApnsClient.prototype.send;
    vi.spyOn(ApnsClient.prototype, 'send').mockImplementation(function (notification) {
      host = this.host;
      this.client = new this.client.constructor(`http://127.0.0.1:${server.address().port}`);
      return realSend.call(this, notification);
    });
  });

  it('sends a signed alert, with the screen to open where the app reads it', async () => {
    answer = { status: 200 };
    expect(await send(device, message)).toBe('sent');
    expect(host).toBe('api.push.apple.com');
    expect(request).toMatchObject({
      url: '/3/device/a1b2c3',
      headers: { 'apns-topic': 'com.example.lawn', 'apns-push-type': 'alert' },
    });
    expect(request.body).toEqual({
      aps: { alert: { title: message.title, body: message.body }, sound: 'default' },
      body: { path: '/orders/1' },
    });

    const [header, claims, signature] = request.headers.authorization.replace('bearer ', '').split('.');
    const decoded = (part) => JSON.parse(Buffer.from(part, 'base64url').toString());
    expect({ ...decoded(header), ...decoded(claims) }).toMatchObject({
      alg: 'ES256',
      kid: 'KEY',
      iss: 'TEAM',
    });
    const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
    expect(
      verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url')),
    ).toBe(true);
  });

  it('condemns a token for 410 alone', async () => {
    answer = { status: 410, body: { reason: 'Unregistered', timestamp: 1 } };
    expect(await send(device, message)).toBe('dead_token');
    answer = { status: 400, body: { reason: 'BadDeviceToken' } };
    await expect(send(device, message)).rejects.toThrow('APNs answered 400 BadDeviceToken');
  });

  it('gives up when no answer comes', async () => {
    vi.mocked(ApnsClient.prototype.send).mockReturnValueOnce(new Promise(() => {}));
    await expect(apnsSender(settings, 10)(device, message)).rejects.toThrow('APNs did not answer');
  });
});

it('leaves out the devices of a platform that is not set up', () => {
  const devices = [
    { token: 'a', platform: 'android' },
    { token: 'i', platform: 'ios' },
  ];
  expect(platformPusher({ android: vi.fn(), ios: null }).reachable(devices)).toEqual([devices[0]]);
});
