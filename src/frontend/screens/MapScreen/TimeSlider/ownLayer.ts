import {Platform, type ViewStyle} from 'react-native';

/** A browser then moves the view without painting again what lies under it. */
export const OWN_LAYER = (
  Platform.OS === 'web' ? {willChange: 'transform'} : {}
) as ViewStyle;
