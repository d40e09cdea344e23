/* eslint-disable @typescript-eslint/no-require-imports -- These packages throw on import where their native half is missing. */
import { isRunningInExpoGo, requireOptionalNativeModule } from 'expo';
import type * as BackgroundTask from 'expo-background-task';
import type * as TaskManager from 'expo-task-manager';

const TASK = 'refresh';
/** The least that is asked for. The system decides how often it really runs. */
const INTERVAL_MINUTES = 30;

export const hasBackgroundRefresh =
  Boolean(requireOptionalNativeModule('ExpoBackgroundTask')) &&
  !isRunningInExpoGo();

/** Call it as the bundle loads: the system may start the app for this alone, with no screen. */
export const runInBackground = (work: () => Promise<void>): void => {
  if (!hasBackgroundRefresh) return;
  const { defineTask } = require('expo-task-manager') as typeof TaskManager;
  const { BackgroundTaskResult, registerTaskAsync } =
    require('expo-background-task') as typeof BackgroundTask;
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  void registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
};
