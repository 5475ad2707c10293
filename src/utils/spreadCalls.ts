/**
 * Returns a function that calls task at a random time within windowMs, or at once without a window. Requests that
 * arrive during the wait share that call.
 */
export function spreadCalls(task: () => void): (windowMs?: number) => void {
  let isWaiting = false;

  function endWait(): void {
    isWaiting = false;
    task();
  }

  return (windowMs) => {
    if (!windowMs) {
      task();
    } else if (!isWaiting) {
      isWaiting = true;
      setTimeout(endWait, Math.random() * windowMs);
    }
  };
}
