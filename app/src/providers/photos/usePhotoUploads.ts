import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUser } from '../session/useUser';

/** Sends a Mower's photos from whatever screen they are on. Nobody else loads the code for it. */
export function usePhotoUploads() {
  const { id, role } = useUser();
  const client = useQueryClient();

  useEffect(() => {
    if (role !== 'mower') return;
    const showOnOrder = (orderId: string) => client.invalidateQueries({ queryKey: [`/orders/${orderId}`] });
    const started = import('../../services/photos/photoQueue').then(({ photoQueue }) =>
      photoQueue.start(id, showOnOrder),
    );
    return () => void started.then((stop) => stop());
  }, [client, id, role]);
}
