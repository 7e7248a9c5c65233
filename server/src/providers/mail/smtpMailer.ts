import type { Transporter } from 'nodemailer';
import type { Mailer } from '../../types/messaging.ts';

export type SmtpSettings = { url: string; from: string };

const timeoutMs = 20_000;
const loopbackHosts = ['localhost', '127.0.0.1', '[::1]'];

async function connect({ url, from }: SmtpSettings): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  return createTransport(
    {
      url,
      // Mail carries sign-in codes, so it leaves this machine encrypted or not at all.
      requireTLS: !loopbackHosts.includes(new URL(url).hostname),
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    },
    { from },
  );
}

export function smtpMailer(settings: SmtpSettings): Mailer {
  let transport: Promise<Transporter> | undefined;
  return {
    async send({ to, subject, text, html }) {
      const smtp = await (transport ??= connect(settings));
      await smtp.sendMail({ to, subject, text, html }).catch((error: Error) => {
        // The library's error names the recipient, who must stay out of the log.
        throw new Error(error.message.replaceAll(to, 'the recipient'));
      });
    },
  };
}
