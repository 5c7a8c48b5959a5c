import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** Milliseconds since the epoch, updated every `TICK_INTERVAL_MS`. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
