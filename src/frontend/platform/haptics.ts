import * as Haptics from 'expo-haptics';
import {Platform} from 'react-native';

/** The lightest feedback there is. Android's kind needs no permission to vibrate. */
export function tick() {
  const played =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync();
  played.catch(() => {});
}
