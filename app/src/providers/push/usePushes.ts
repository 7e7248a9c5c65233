import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { api } from '../../services/api';
import { listenForPushes } from '../../services/push/listenForPushes';
import type { PushListener } from '../../types/push';
import { useIsOnline } from '../connectivity/useIsOnline';
import { useAccountText } from '../language/translations/useAccountText';
import { useNav } from '../navigation/useNav';
import { useUser } from '../session/useUser';

/** Registers this phone for a homeowner's pushes, refreshes screens when one comes, and opens the one tapped. */
export function usePushes() {
  const channelName = useAccountText()('pushChannel');
  const { id: userId, role } = useUser();
  const client = useQueryClient();
  const nav = useNav();
  const isOnline = useIsOnline();
  const [device, setDevice] = useState<Parameters<PushListener['onToken']>[0]>();
  const [tapped, setTapped] = useState<{ path: string }>();

  const open = useEffectEvent((path: string) => {
    const [, area, id, part] = path.split('/');
    if (area === 'orders' && id) nav.open(part === 'receipt' ? 'Receipt' : 'OrderDetail', { id });
    else if (area === 'support' && id) nav.open('Ticket', { ticketId: id });
    else if (area === 'plans' && id) nav.open('PlanDetail', { id });
    else nav.to('Orders');
  });
  // Kept in state, because the tap that launched the app arrives before the navigator is ready.
  useEffect(() => {
    if (tapped) open(tapped.path);
  }, [tapped]);

  useEffect(() => {
    if (role !== 'homeowner') return;
    return listenForPushes(channelName, {
      onToken: setDevice,
      onArrival: () => void client.invalidateQueries(),
      onTap: (path) => setTapped({ path }),
    });
  }, [userId, role, channelName, client]);

  useEffect(() => {
    // A failure shows nothing: the next launch or reconnection registers again.
    if (device && isOnline) api('PATCH /me', { body: device }).catch(() => undefined);
  }, [device, isOnline]);
}
