import {screen} from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import {useSettings} from '../stores/settings';
import {useStars} from '../stores/stars';
import {
  freshPhone,
  launchApp,
  press,
  settle,
  starOf,
} from '../testing/launchApp';
import {
  locationPermission,
  notificationPermission,
} from '../testing/permissions';
import {standInServer} from '../testing/standInServer';

let server;
beforeEach(() => {
  freshPhone();
  useSettings.setState({askedForLocation: false});
  server = standInServer();
});

describe('notifications', () => {
  test('once allowed are never asked for again, which on Android would pause the app each time', async () => {
    useStars.setState({stars: [starOf('POI001', {quietAlert: true})]});
    await launchApp();
    await settle(3000);
    expect(server.writes('PUT /device')).toMatchObject([{pushToken: 'local'}]);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('are not called off on a fresh install, and the first alert asks for them', async () => {
    notificationPermission.reset({state: 'unasked', userAllows: true});
    useStars.setState({stars: [starOf('POI001')]});
    await launchApp();
    await press('Stars', 'tab');
    expect(screen.queryByRole('button', {name: 'Open settings'})).toBeNull();

    await press('Quiet alert', 'switch');
    expect(notificationPermission.prompts).toBe(1);
    expect(server.writes('PUT /device').at(-1).pushToken).toBe('local');
  });

  test('when denied bring a prompt that opens the system’s settings', async () => {
    notificationPermission.reset({state: 'blocked'});
    await launchApp();
    await press('Stars', 'tab');
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('location', () => {
  test('is asked for once, and a refusal opens Settings only when the system will not ask', async () => {
    locationPermission.reset({state: 'unasked'});
    await launchApp();
    await settle(3000);
    expect(locationPermission.prompts).toBe(1);

    if (Platform.OS === 'android') {
      await press('Enable location');
      expect(locationPermission.prompts).toBe(2);
    }
    expect(Linking.openSettings).not.toHaveBeenCalled();

    await press('Enable location');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('when allowed at the first prompt is found, with no banner', async () => {
    locationPermission.reset({state: 'unasked', userAllows: true});
    await launchApp();
    expect(Location.getCurrentPositionAsync).toHaveBeenCalled();
    expect(screen.queryByText('Enable location')).toBeNull();
  });

  test('costs only itself when the system fails to answer', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    useSettings.setState({askedForLocation: true});
    await Location.getForegroundPermissionsAsync.withImplementation(
      () => new Promise((_, fail) => setTimeout(fail, 10, new Error('No'))),
      launchApp,
    );
    expect(screen.getByText('Enable location')).toBeOnTheScreen();
    expect(
      Location.getForegroundPermissionsAsync.mock.calls.length,
    ).toBeLessThan(5);
    warn.mockRestore();
  });
});
