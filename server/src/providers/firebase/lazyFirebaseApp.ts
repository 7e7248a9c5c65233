import { randomUUID } from 'node:crypto';
import type { App } from 'firebase-admin/app';

export type FirebaseAccount = { projectId: string; clientEmail: string; privateKey: string };
export type LoadFirebaseApp = () => Promise<App>;

/** The SDK is large, so it loads on first use. Without both options it would probe for cloud metadata. */
export function lazyFirebaseApp(account: FirebaseAccount): LoadFirebaseApp {
  let app: Promise<App> | undefined;
  return () =>
    (app ??= import('firebase-admin/app').then(({ cert, initializeApp }) =>
      initializeApp({ credential: cert(account), projectId: account.projectId }, randomUUID()),
    ));
}
