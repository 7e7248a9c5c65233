import type { PushListener } from '../../types/push';

/** A browser gets no pushes: its user is told by email, and screens poll. */
export const listenForPushes = (_channelName: string, _listener: PushListener) => () => undefined;
