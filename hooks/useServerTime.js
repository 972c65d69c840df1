import { useEffect, useState } from 'react';

import { getServerTime } from '../api/serverClock';

/** Returns the server's time in milliseconds and re-renders every `intervalMs`. */
export function useServerTime(intervalMs) {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

const isInFuture = (time) => Boolean(time) && new Date(time) > getServerTime();

/** Returns whether `time` is still ahead on the server's clock, and re-renders when it passes. */
export function useIsInFuture(time) {
  const [checkCount, setCheckCount] = useState(0);
  const isAhead = isInFuture(time);

  // checkCount restarts the timer if the clock offset changed while it ran.
  useEffect(() => {
    if (!isAhead) return undefined;
    const timer = setTimeout(() => setCheckCount(checkCount + 1), new Date(time) - getServerTime());
    return () => clearTimeout(timer);
  }, [time, isAhead, checkCount]);

  return isAhead;
}
