import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { smtpMailer } from './smtpMailer.ts';

const received = [];
const server = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Bad login')),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('full') ? new Error(`<${address}>: mailbox full`) : null),
  async onData(stream, { envelope }, done) {
    received.push({
      recipients: envelope.rcptTo.map(({ address }) => address),
      ...(await PostalMime.parse(await buffer(stream))),
    });
    done();
  },
});

let mailer;
beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `smtp://office:p%40ss%20word@127.0.0.1:${server.server.address().port}`;
  mailer = smtpMailer({ url, from: 'Green Acres <hello@example.com>' });
});
afterAll(() => new Promise((resolve) => server.close(resolve)));

const mail = {
  userId: 'pat',
  to: 'pat@example.com',
  subject: 'Tu jardín 🌱',
  text: 'José O’Neil-Nguyễn',
  html: '<p>José</p>',
};

it('signs in and delivers text and HTML as they were written', async () => {
  await mailer.send(mail);
  expect(received.at(-1)).toMatchObject({
    recipients: ['pat@example.com'],
    from: { name: 'Green Acres', address: 'hello@example.com' },
    subject: 'Tu jardín 🌱',
    text: expect.stringContaining('José O’Neil-Nguyễn'),
    html: expect.stringContaining('<p>José</p>'),
  });
});

it('keeps a line break in a subject from becoming a header', async () => {
  await mailer.send({ ...mail, subject: 'Hello\r\nBcc: other@example.com' });
  expect(received.at(-1)).toMatchObject({
    recipients: ['pat@example.com'],
    subject: 'Hello Bcc: other@example.com',
  });
});

it('reports a refusal with its cause and without the address', async () => {
  const error = await mailer.send({ ...mail, to: 'full@example.com' }).catch((thrown) => thrown);
  expect(error.message).toContain('mailbox full');
  expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain('full@example.com');
});

// 127.0.0.2 stays on this machine, but is not among the names that the mailer trusts. Only Linux has it.
it.runIf(process.platform === 'linux')('sends nothing unencrypted to another host', async () => {
  const plain = new SMTPServer({ disabledCommands: ['STARTTLS', 'AUTH'], disableReverseLookup: true });
  await once(plain.listen(0, '127.0.0.2'), 'listening');
  const remote = smtpMailer({
    url: `smtp://127.0.0.2:${plain.server.address().port}`,
    from: 'hello@example.com',
  });
  await expect(remote.send(mail)).rejects.toThrow('STARTTLS');
  await new Promise((resolve) => plain.close(resolve));
});
