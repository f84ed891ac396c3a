import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import type {MapLinks} from '../../core/directions';

/** Naver Map asks who is calling. It is the same on both platforms. */
export const APP_ID = Constants.expoConfig?.android?.package ?? '';

/** Tries and catches, as `canOpenURL` needs manifest entries on Android 11 and later. */
export async function openMapApp({app, web}: MapLinks) {
  await Linking.openURL(app).catch(() => Linking.openURL(web));
}
