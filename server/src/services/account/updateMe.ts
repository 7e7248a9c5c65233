import type { UpdateMe } from '@lawn/domain/types/user';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { changeUser } from '../auth/changeUser.ts';
import { readMe, readSession } from '../auth/userView.ts';
import { setDevice } from '../notifications/devices.ts';

/** A token that names no platform is taken to be FCM's. */
export function updateMe(
  deps: Deps,
  { userId }: Caller,
  tokenHash: string,
  { pushToken, platform = 'android', ...profile }: UpdateMe,
) {
  return deps.db.transaction(async (tx) => {
    await changeUser(tx, userId, profile);
    if (pushToken !== undefined) {
      await readSession(tx, tokenHash);
      await setDevice(
        tx,
        { userId, sessionHash: tokenHash },
        pushToken ? { token: pushToken, platform } : null,
      );
    }
    return readMe(tx, tokenHash);
  });
}
