import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from './system-alerts-interface';

const NAME = 'check-for-alerts';
// The least that Android allows. Both systems take it as a wish.
const INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  define: (work) =>
    defineTask(NAME, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  setEnabled: (isEnabled) =>
    isEnabled ? registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(NAME),
};
