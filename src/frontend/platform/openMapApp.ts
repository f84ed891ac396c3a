import Constants from 'expo-constants';
import * as Linking from 'expo-linking';

/** Naver Map asks who is calling. It is the same on both platforms. */
export const APP_ID = Constants.expoConfig?.android?.package ?? '';

/** Tries and catches, as `canOpenURL` needs manifest entries on Android 11 and later. */
export async function openMapApp(appLink: string, webLink: string) {
  await Linking.openURL(appLink).catch(() => Linking.openURL(webLink));
}
