import {ExtensionStorage} from '@bacons/apple-targets';
import Constants from 'expo-constants';
import {Platform} from 'react-native';
import {requestWidgetUpdate} from 'react-native-android-widget';
import {MINUTE} from '../../core/seoulTime';
import {ANDROID_WIDGET_NAME, androidWidget} from './AndroidWidget';
import {widgetContent, type WidgetInputs} from './widgetContent';

/** By the last of these every reading is stale. */
const TIMELINE_MINUTES = [0, 8, 16];

export async function drawWidgets(inputs: WidgetInputs, now: number) {
  if (Platform.OS === 'android') {
    await requestWidgetUpdate({
      widgetName: ANDROID_WIDGET_NAME,
      renderWidget: () => androidWidget(widgetContent(inputs, now)),
    });
    return;
  }
  // WidgetKit plays a timeline, so the levels fade on time without any rule in Swift.
  const timeline = TIMELINE_MINUTES.map(minutes => now + minutes * MINUTE).map(
    at => ({at, ...widgetContent(inputs, at)}),
  );
  new ExtensionStorage(Constants.expoConfig?.extra?.appGroup).set(
    'timeline',
    JSON.stringify(timeline),
  );
  ExtensionStorage.reloadWidget();
}
