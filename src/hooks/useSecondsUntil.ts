import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 1000;

/** Counts down to deadline (epoch milliseconds). Give the caller a key of deadline, so that a new one restarts it. */
export function useSecondsUntil(deadline: number): number {
  const [now, setNow] = useState(Date.now);
  const remainingSeconds = Math.max(0, Math.ceil((deadline - now) / 1000));
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  return remainingSeconds;
}
