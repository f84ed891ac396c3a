import Constants from 'expo-constants';

/** APP_SERVER_URL as the build had it. It is also the base of shared links. */
export const SERVER_URL: string = Constants.expoConfig?.extra?.serverUrl;
