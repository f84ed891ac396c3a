import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import {Platform} from 'react-native';
import {registerWidgetTaskHandler} from 'react-native-android-widget';
import {logFailure} from '../platform/failureLog';
import type {Services} from '../services';
import {androidWidget} from './AndroidWidget';
import {drawWidgets} from './drawWidgets';
import {widgetContent} from './widgetContent';
import {freshWidgetInputs, storedWidgetInputs} from './widgetInputs';

const TASK = 'refresh';
/** The shortest that either system allows. */
const INTERVAL_MINUTES = 15;

/** Must run as the bundle loads: the system starts these with no screen. */
export function defineBackgroundTasks({replies, push, sync, clock}: Services) {
  TaskManager.defineTask(TASK, async () => {
    const results = await Promise.allSettled([
      sync().then(() => push.collect()),
      freshWidgetInputs(replies).then(inputs => drawWidgets(inputs, clock())),
    ]);
    for (const result of results) {
      if (result.status === 'rejected')
        logFailure('The background task', result.reason);
    }
    const {Success, Failed} = BackgroundTask.BackgroundTaskResult;
    return results.every(({status}) => status === 'fulfilled')
      ? Success
      : Failed;
  });

  if (Platform.OS !== 'android') return;
  registerWidgetTaskHandler(async ({widgetAction, renderWidget}) => {
    if (widgetAction === 'WIDGET_DELETED' || widgetAction === 'WIDGET_CLICK')
      return;
    renderWidget(
      androidWidget(widgetContent(storedWidgetInputs(replies), clock())),
    );
    renderWidget(
      androidWidget(widgetContent(await freshWidgetInputs(replies), clock())),
    );
  });
}

export function scheduleBackgroundTask() {
  return BackgroundTask.registerTaskAsync(TASK, {
    minimumInterval: INTERVAL_MINUTES,
  });
}
