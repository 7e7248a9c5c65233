export type Mail = { to: string; subject: string; text: string; html: string };

/** Throws when the message was not accepted. */
export type Mailer = { send(mail: Mail): Promise<void> };

export type PushMessage = { title: string; body: string; path: string };

export type Pusher = {
  /** Throws when the send is worth another try. */
  send(
    device: { token: string; platform: 'android' | 'ios' },
    message: PushMessage,
  ): Promise<'sent' | 'dead_token'>;
};

/** Where messaging providers are gathered, so that the wiring passes them as one. */
export type Messaging = { mailer: Mailer; pusher: Pusher };
