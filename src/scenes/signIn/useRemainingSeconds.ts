import {useEffect, useState} from 'react';

function getRemainingSeconds(deadline: number): number {
  return Math.max(Math.ceil((deadline - Date.now()) / 1000), 0);
}

/** Reads the clock on each tick, so it stays right after a visit to the mail app. */
export function useRemainingSeconds(deadline: number): number {
  const [seconds, setSeconds] = useState(() => getRemainingSeconds(deadline));
  useEffect(() => {
    const updateSeconds = () => setSeconds(getRemainingSeconds(deadline));
    updateSeconds();
    const timer = setInterval(updateSeconds, 1000);
    return () => clearInterval(timer);
  }, [deadline]);
  return seconds;
}
