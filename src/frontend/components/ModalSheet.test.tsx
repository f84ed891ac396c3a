import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {freshPhone, launchApp, press, settle} from '../testing/launchApp';
import {standInServer} from '../testing/standInServer';

beforeEach(() => {
  freshPhone();
  standInServer();
});

test('a sheet turns taps away as it opens, and as the back button closes it', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const shield = () => screen.queryByTestId('tap-shield');
  await launchApp();
  await press('Settings', 'tab');

  fireEvent.press(screen.getByRole('button', {name: 'Delete my data'}));
  await settle(550);
  expect(shield()).toBeOnTheScreen();
  await settle(100);
  expect(shield()).toBeNull();

  act(() => void expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByRole('button', {name: 'Cancel'})).toBeNull();
  expect(shield()).toBeOnTheScreen();
});
