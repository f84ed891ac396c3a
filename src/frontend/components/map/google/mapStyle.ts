import type {MapStyleElement} from 'react-native-maps';
import type {Colors} from '../../../lib/theme';

/** A quiet base, so that the only strong colours are the levels'. */
export function mapStyleFor(colors: Colors): MapStyleElement[] {
  return [
    {elementType: 'geometry', stylers: [{color: colors.mapLand}]},
    {elementType: 'labels.text.fill', stylers: [{color: colors.mapLabel}]},
    {elementType: 'labels.text.stroke', stylers: [{color: colors.mapLand}]},
    {featureType: 'poi', stylers: [{visibility: 'off'}]},
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{color: colors.border}],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{color: colors.mapWater}],
    },
  ];
}
