import {PixelRatio, Platform} from 'react-native';
import {Circle, type MapCircleProps} from 'react-native-maps';

/** Android takes a circle's stroke in pixels, unlike a polygon's or a line's. */
export function DpCircle({
  strokeWidth,
  ...props
}: MapCircleProps & {strokeWidth: number}) {
  const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return <Circle {...props} strokeWidth={strokeWidth * scale} />;
}
