import { readOutbox } from '../src/services/notifications/readOutbox.ts';

/** What that address and its owner's phones were sent, newest first, once all queued work is done. */
export async function sentTo(t, email: string, channel?: 'email' | 'push') {
  await t.settle();
  return (await readOutbox(t.deps.db, email)).filter((sent) => !channel || sent.channel === channel);
}

export const newestCode = async (t, email: string): Promise<string> =>
  /\d{6}/.exec((await sentTo(t, email, 'email'))[0].text)[0];
