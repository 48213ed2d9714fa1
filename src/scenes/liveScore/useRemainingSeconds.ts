import {useEffect, useReducer} from 'react';

import {getRemainingMs, type ShotClock} from '@/data/liveScore/shotClock';

const TICK_INTERVAL_MS = 200;

/** The timer only triggers renders; the value always derives from the clock's deadline. */
export function useRemainingSeconds(
  clock: ShotClock,
  shotSeconds: number,
): number {
  const [, renderAgain] = useReducer((tickCount: number) => tickCount + 1, 0);
  const remainingMs = getRemainingMs(clock, shotSeconds, Date.now());
  const isCounting = clock.status === 'running' && remainingMs > 0;
  useEffect(() => {
    if (!isCounting) {
      return undefined;
    }
    const timer = setInterval(renderAgain, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isCounting]);
  return Math.ceil(remainingMs / 1000);
}
