import { useEffect, useEffectEvent, useState } from 'react';
import { useReplan, useStartReplan } from '../../../providers/queries/useBoard';

/** The server also replans by itself. The result is shown only for a replan that was asked for on this screen. */
export function useWatchedReplan(onFinished: () => unknown) {
  const start = useStartReplan();
  const [isWatched, setIsWatched] = useState(false);
  const { status = 'idle', progressPercent = 0, last = null } = useReplan(isWatched).data ?? {};
  const isRunning = status !== 'idle';
  if (isWatched !== isRunning) setIsWatched(isRunning);

  const finished = useEffectEvent(onFinished);
  useEffect(() => {
    if (isRunning) return () => void finished();
  }, [isRunning]);

  return {
    isBusy: isRunning || start.isPending,
    progressPercent,
    last,
    wasAsked: start.isPending || start.isSuccess,
    start: () => start.mutate(),
    dismiss: start.reset,
  };
}
