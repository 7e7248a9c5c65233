import { useEffect, useEffectEvent, useState } from 'react';
import { useReplan, useStartReplan } from '../../../providers/queries/useBoard';

/** Any replan's progress, and the result of one that was started from this screen. */
export function useWatchedReplan(onFinished: () => unknown) {
  const start = useStartReplan();
  const [isWatched, setIsWatched] = useState(false);
  const { status = 'idle', progressPercent = 0, last = null } = useReplan(isWatched).data ?? {};
  const isRunning = status !== 'idle';
  if (isWatched !== isRunning) setIsWatched(isRunning);

  const finished = useEffectEvent(onFinished);
  useEffect(() => {
    if (last?.finishedAt) void finished();
  }, [last?.finishedAt]);

  return {
    isBusy: isRunning || start.isPending,
    progressPercent,
    last,
    result: start.isSuccess && !isRunning ? last : null,
    start: () => start.mutate(),
  };
}
