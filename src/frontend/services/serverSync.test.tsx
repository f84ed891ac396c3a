import {act, fireEvent, screen} from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import {HOUR, MINUTE} from '../../core/seoulTime';
import {useDevice} from '../stores/device';
import {reportActions, useReports} from '../stores/reports';
import {starActions, useStars} from '../stores/stars';
import {setAppState} from '../testing/appState';
import {
  freshPhone,
  launchApp,
  phoneServices,
  press,
  settle,
  starOf,
} from '../testing/launchApp';
import {NOW, standInServer} from '../testing/standInServer';
import {wipeLocalData} from './wipeLocalData';

const STAR = starOf('POI001', {quietAlert: true});
const toast = () => screen.queryByTestId('toast');

let server;
let log;
beforeEach(() => {
  freshPhone();
  setAppState('active');
  server = standInServer();
  log = jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => log.mockRestore());

test('a refused list is shown, is logged without the device’s id, and goes again only when asked or changed', async () => {
  const {id} = useDevice.getState();
  server.refusals['PUT /stars'] = [400, {code: `BAD_${id}`}];
  useStars.setState({stars: [STAR]});
  await launchApp();
  expect(toast()).toHaveTextContent(/alerts couldn’t be updated/);
  expect(log).toHaveBeenCalledWith(
    'Sending the stars failed: Error: The server answered 400 BAD_[id]',
  );
  expect(JSON.stringify(log.mock.calls)).not.toContain(id);

  const tries = () => server.writes('PUT /stars').length;
  const atLaunch = tries();
  await settle(3 * MINUTE);
  await press('Stars', 'tab');
  expect(screen.getByText(/The server refused your stars/)).toBeOnTheScreen();
  expect(tries()).toBe(atLaunch);
  await press('Early warning', 'switch');
  expect(tries()).toBe(atLaunch + 1);

  delete server.refusals['PUT /stars'];
  await press('Retry');
  expect(screen.queryByText(/The server refused/)).toBeNull();
  expect(server.writes('PUT /stars').at(-1)).toEqual([
    {...STAR, earlyWarn: true},
  ]);
});

test('a server’s fault is told from being offline, and both are tried again', async () => {
  useStars.setState({stars: [STAR]});
  await launchApp();
  await press('Stars', 'tab');
  server.reachable = false;
  await press('Early warning', 'switch');
  expect(screen.getByText(/when you’re back online/)).toBeOnTheScreen();

  server.reachable = true;
  server.refusals['PUT /stars'] = [503, {}];
  await settle(MINUTE);
  expect(
    screen.getByText(/The server couldn’t update your alerts/),
  ).toBeOnTheScreen();

  delete server.refusals['PUT /stars'];
  await settle(MINUTE);
  expect(screen.queryByText(/your alerts/i)).toBeNull();
  expect(useStars.getState().unsent).toBe(false);
});

test('a star that the server has never heard of is left out, and the others get through', async () => {
  const answer = global.fetch;
  global.fetch = (url, init) => {
    server.refusals['PUT /stars'] = init.body?.includes('POI200') && [
      400,
      {code: 'UNKNOWN_AREA'},
    ];
    return answer(url, init);
  };
  useStars.setState({stars: [starOf('POI200'), STAR], unsent: true});
  await phoneServices().sync();
  expect(server.writes('PUT /stars').at(-1)).toEqual([STAR]);
  expect(useStars.getState()).toMatchObject({stars: [{}, {}], unsent: false});
});

test('an alert is not shown for a star whose removal the server has yet to hear of', async () => {
  useStars.setState({stars: [STAR, {...STAR, neighborhoodId: 'POI002'}]});
  server.replies['/messages'] = ['POI001', 'POI002'].map(id => ({
    id,
    kind: 'quiet',
    title: id,
    body: 'Calm',
    neighborhoodId: id,
    createdAt: '2027-01-08T18:25:00+09:00',
    expiresAt: '2027-01-08T18:55:00+09:00',
  }));
  starActions.remove('POI001');
  await phoneServices().push.collect();
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{identifier: 'POI002'}],
  ]);
});

test('what became of each report while the app was away is told on return, one after another', async () => {
  await launchApp();
  act(() => setAppState('background'));
  const {sync} = phoneServices();
  await act(async () => {
    server.refusals['POST /reports'] = [429, {code: 'REPORT_TOO_SOON'}];
    reportActions.queue('POI001', 'busy', NOW);
    await sync();
    delete server.refusals['POST /reports'];
    reportActions.queue('POI002', 'busy', NOW - HOUR);
    reportActions.queue('POI003', 'busy', NOW);
    await sync();
  });
  await settle(20_000);
  expect(toast()).toBeNull();

  act(() => setAppState('active'));
  for (const text of [
    /^Area 1: Not sent/,
    /^Area 2: .*too old to count/,
    /^Area 3: Report sent/,
  ]) {
    await settle(2000);
    expect(toast()).toHaveTextContent(text);
    await settle(1000);
  }
  await settle(5000);
  expect(toast()).toBeNull();
});

test('a report that must wait holds up no other', async () => {
  server.refusals['POST /reports'] = [429, {code: 'RATE_LIMITED'}];
  for (const id of ['POI001', 'POI002']) reportActions.queue(id, 'busy', NOW);
  await phoneServices().sync();
  expect(server.writes('POST /reports')).toHaveLength(2);
  expect(useReports.getState().reports).toMatchObject([
    {status: 'queued'},
    {status: 'queued'},
  ]);
});

test('after a deletion nothing more is sent under the old id, and no Undo is left', async () => {
  useStars.setState({stars: [STAR, starOf('POI002')]});
  await launchApp();
  await press('Stars', 'tab');
  const answer = global.fetch;
  global.fetch = async (url, init) => {
    if (init.method === 'PUT')
      await new Promise(resolve => setTimeout(resolve, 2000));
    return answer(url, init);
  };
  const sent = server.writes('PUT /stars').length;
  fireEvent.press(screen.getAllByRole('button', {name: 'Unstar'})[0]);
  await settle();
  expect(toast()).toHaveTextContent(/Undo/);

  act(wipeLocalData);
  expect(toast()).toBeNull();
  await settle(5000);
  expect(server.writes('PUT /stars')).toHaveLength(sent);
});

test('Settings opens the privacy policy', async () => {
  await launchApp();
  await press('Settings', 'tab');
  await press('Privacy policy', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringMatching(/\/privacy$/),
  );
});
