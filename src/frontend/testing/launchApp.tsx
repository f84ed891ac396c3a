import {act, fireEvent, render, screen} from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import {Platform} from 'react-native';
import {App} from '../App';
import {useDevice} from '../stores/device';
import {useMapView} from '../stores/mapView';
import {createServices} from '../services';
import {clearReplyCache} from '../services/replyCache';
import {wipeLocalData} from '../services/wipeLocalData';
import {locationPermission, notificationPermission} from './permissions';
import {NOW, SERVER_ORIGIN} from './standInServer';

export const hidden = {includeHiddenElements: true};

export function freshPhone() {
  jest.useFakeTimers({now: NOW});
  jest.clearAllMocks();
  locationPermission.reset();
  notificationPermission.reset();
  wipeLocalData();
  clearReplyCache({except: []});
  useDevice.setState({idsToDelete: []});
  useMapView.setState(useMapView.getInitialState());
}

export const phoneServices = () => createServices(SERVER_ORIGIN);

/** By default, longer than a sheet that has just opened ignores taps. */
export const settle = (ms = 700) =>
  act(() => jest.advanceTimersByTimeAsync(ms));

export async function launchApp({
  googleKey = false,
  services = phoneServices(),
} = {}) {
  Constants.expoConfig.extra.googleMaps[Platform.OS] = googleKey;
  render(<App services={services} />);
  await settle();
  const map = screen.queryByTestId('map');
  if (map)
    fireEvent(map, 'layout', {
      nativeEvent: {layout: {width: 390, height: 640}},
    });
  await settle();
  if (googleKey) fireEvent(screen.getByTestId('google-map'), 'mapReady');
  await settle();
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await settle();
}

export function stepSlider(actionName = 'increment') {
  fireEvent(screen.getByTestId('time-slider'), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}

export async function tapGoogleMap({lat, lng}) {
  fireEvent(screen.getByTestId('google-map'), 'press', {
    nativeEvent: {coordinate: {latitude: lat, longitude: lng}},
  });
  await settle();
}

/** The haptics that the user felt. Android's `selectionAsync` needs a permission that the app blocks. */
export const hapticsFelt = () =>
  (Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync
    : Haptics.selectionAsync
  ).mock.calls.length;

export const starOf = (neighborhoodId, changes = {}) => ({
  neighborhoodId,
  createdAt: '2027-01-07T10:00:00+09:00',
  quietAlert: false,
  briefing: false,
  briefingTime: '08:00',
  earlyWarn: false,
  ...changes,
});
