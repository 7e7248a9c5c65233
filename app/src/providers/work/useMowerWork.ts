import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUser } from '../session/useUser';

/** Sends a Mower's photos and notes from whatever screen they are on. Nobody else loads the code for it. */
export function useMowerWork() {
  const { id } = useUser();
  const client = useQueryClient();

  useEffect(() => {
    const started = import('../../services/work/startMowerWork').then(({ startMowerWork }) =>
      startMowerWork(client, id),
    );
    return () => void started.then((stop) => stop());
  }, [client, id]);
}
