import {Platform, type ViewStyle} from 'react-native';

/** Which drags a browser may take for its own scrolling. */
export function touchAction(value: 'none' | 'pan-y'): ViewStyle {
  return Platform.OS === 'web' ? ({touchAction: value} as ViewStyle) : {};
}
