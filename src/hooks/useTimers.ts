import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { useCallback, useEffect, useState, useSyncExternalStore } from "react";

const TICK_INTERVAL_MS = 1000;

/** Rounds down to what a countdown shows: seconds in the last hour, and minutes before it. */
function getRemainingMs(deadlineMs: number): number {
  const remainingMs = Math.max(deadlineMs - Date.now(), 0);
  return remainingMs - (remainingMs % (remainingMs < millisecondsInHour ? millisecondsInSecond : millisecondsInMinute));
}

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, millisecondsInSecond);
  return () => clearInterval(interval);
}

/** Returns the milliseconds until the ISO time deadline. The caller re-renders only when the rounded value changes. */
export function useRemainingTime(deadline: string): number {
  const getSnapshot = useCallback(() => getRemainingMs(Date.parse(deadline)), [deadline]);
  return useSyncExternalStore(subscribeToClock, getSnapshot);
}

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

/** Returns value once it has been unchanged for delayMs. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
