const INITIAL_DELAY_MS = 100;
const REPEAT_DELAY_MS = 1000;

const waitForDelay = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs));

/**
 * Returns a function that requests a run of task, which must not reject. Runs never overlap, a burst of requests
 * causes one run, and the last request is always followed by a run.
 */
export function coalesceCalls(task: () => Promise<unknown>): () => void {
  let isRequested = false;
  let isRunning = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    await waitForDelay(INITIAL_DELAY_MS);
    while (isRequested) {
      isRequested = false;
      await task();
      await waitForDelay(REPEAT_DELAY_MS);
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}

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
