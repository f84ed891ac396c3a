import {Platform, type ViewStyle} from 'react-native';

/** Has a browser keep a view as a picture, which it can then move without painting. */
export const OWN_LAYER = (
  Platform.OS === 'web' ? {willChange: 'transform, opacity'} : {}
) as ViewStyle;
