import { useEffect, useRef, useState } from 'react';
import { codeOf } from '../../services/apiFailures';
import { userStorage } from '../../services/cache';
import { randomId } from '../../services/randomId';
import { useRequestOutcome } from '../queries/useRequestOutcome';
import { useUser } from '../session/useUser';

/** `sent` is the text that last left the device, with its Idempotency-Key, until the server is known to have it. */
type Draft = { text: string; sent?: { text: string; key: string } };

/** Takes the delivered message out of the draft, and keeps whatever was typed after it. */
function afterArrival(draft: Draft, key: string): Draft {
  const { text, sent } = draft;
  if (sent?.key !== key) return draft;
  return { text: text.startsWith(sent.text) ? text.slice(sent.text.length) : text };
}

function draftStorage(userId: string, threadKey: string) {
  const storage = userStorage(userId);
  const names = { text: `draft.message.${threadKey}`, sent: `draft.sent.${threadKey}` };
  const keep = (name: string, value: unknown) => (value ? storage.set(name, value) : storage.remove(name));
  return {
    read: async (): Promise<Draft> => ({
      text: (await storage.get<string>(names.text)) ?? '',
      sent: (await storage.get<Draft['sent']>(names.sent)) ?? undefined,
    }),
    write: ({ text, sent }: Draft) => Promise.all([keep(names.text, text), keep(names.sent, sent)]),
  };
}

/** A message being typed, kept through leaving the thread or restarting the app until the server has it. */
export function useMessageDraft(threadKey: string) {
  const userId = useUser().id;
  const [draft, setDraft] = useState<Draft>();
  const isOpen = useRef(false);

  useEffect(() => {
    isOpen.current = true;
    void draftStorage(userId, threadKey)
      .read()
      .then((saved) => setDraft((typed) => typed ?? saved));
    return () => void (isOpen.current = false);
  }, [userId, threadKey]);

  useEffect(() => {
    if (draft) void draftStorage(userId, threadKey).write(draft);
  }, [userId, threadKey, draft]);

  const [isSending, setIsSending] = useState(false);
  const unansweredKey = isSending ? undefined : draft?.sent?.key;
  const hasArrived = useRequestOutcome(unansweredKey) !== undefined;
  if (draft && unansweredKey && hasArrived) setDraft(afterArrival(draft, unansweredKey));

  const text = draft?.text ?? '';

  /** Sending the same text again reuses its Idempotency-Key, even after a restart, so it is posted once. */
  async function send(post: (idempotencyKey: string) => Promise<unknown>) {
    const key = draft?.sent?.text.trim() === text.trim() ? draft.sent.key : randomId();
    setDraft({ text, sent: { text, key } });
    setIsSending(true);
    try {
      await post(key).catch((error: unknown) => {
        // A chat's first message creates the ticket, and its retry goes to another route. This error means it arrived.
        if (codeOf(error) !== 'idempotency_key_reused') throw error;
      });
      setDraft((typed) => typed && afterArrival(typed, key));
      const storage = draftStorage(userId, threadKey);
      if (!isOpen.current) await storage.write(afterArrival(await storage.read(), key));
    } finally {
      setIsSending(false);
    }
  }

  return {
    text,
    setText: (typed: string) => setDraft((before) => ({ ...before, text: typed })),
    send,
    isSending,
    isUnanswered: unansweredKey !== undefined,
  };
}
