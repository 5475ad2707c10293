import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { useCallback, useSyncExternalStore } from "react";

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
