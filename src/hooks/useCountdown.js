import { useEffect, useState } from 'react';

/**
 * Counts down from the `secondsLeft` of a response that arrived at `receivedAt` (a query's
 * `fulfilledTimeStamp`). Returns null when `secondsLeft` is.
 */
export function useCountdown(secondsLeft, receivedAt) {
  const [now, setNow] = useState(Date.now);
  const isActive = typeof secondsLeft === 'number';

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isActive]);

  const elapsedSeconds = Math.max(
    0,
    Math.floor((now - (receivedAt ?? now)) / 1000),
  );
  return isActive ? Math.max(0, secondsLeft - elapsedSeconds) : null;
}
