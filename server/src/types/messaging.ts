import type { FirebaseWebConfig } from '@lawn/domain/types/ticket';
import type { Platform, Role } from '@lawn/domain/types/user';

type Mail = { userId: string; to: string; subject: string; text: string; html: string };

/** Throws when the message was not accepted. */
export type Mailer = { send(mail: Mail): Promise<void> };

export type Device = { token: string; platform: Platform };

/** `path` is the screen that a tap opens, such as `/orders/<id>`. */
type PushMessage = { userId: string; title: string; body: string; path: string };

/** Throws when the send is worth another try. */
export type PushSender = (device: Device, message: PushMessage) => Promise<'sent' | 'dead_token'>;

export type Pusher = {
  /** The devices to send to, given those that a person has registered. */
  reachable(registered: Device[]): Device[];
  send: PushSender;
};

type MirroredMessage = { id: string; authorId: string; body: string; at: Date };

/** A read-only copy of ticket threads that apps can listen to. Every call can be repeated safely. */
export type ChatMirror = {
  webConfig: FirebaseWebConfig;
  createToken(userId: string, claims: { role: Role; session: string }): Promise<string>;
  /** Lets exactly these sessions of the user read. */
  setAccess(userId: string, sessions: string[]): Promise<void>;
  addMessages(ticket: { id: string; ownerId: string }, messages: MirroredMessage[]): Promise<void>;
  /** Removes the user, and every chat that they own. */
  eraseUser(userId: string): Promise<void>;
};

/** Where messaging providers are gathered, so that the wiring passes them as one. */
export type Messaging = { mailer: Mailer; pusher: Pusher; chat: ChatMirror | null };
