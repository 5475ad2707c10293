import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "poll-notifications";
/** The shortest interval that Android allows. Both systems treat it as a minimum. */
const INTERVAL_MINUTES = 15;

export function definePollingTask(poll: () => Promise<void>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK_NAME, () =>
    poll().then(
      () => Success,
      () => Failed,
    ),
  );
}

export function setPollingEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK_NAME);
}
