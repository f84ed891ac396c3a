import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {COURSE} from '../../e2e/support/storedData';
import * as weekend from '../core/weekend';
import {courseActions} from './stores/courses';
import {reportActions, useReports} from './stores/reports';
import {useStars} from './stores/stars';
import {
  freshPhone,
  launchApp,
  press,
  settle,
  starOf,
  tapGoogleMap,
} from './testing/launchApp';
import {AREAS, NOW, standInServer} from './testing/standInServer';

jest.mock('../core/weekend', () => {
  const actual = jest.requireActual('../core/weekend');
  return {...actual, nearestFirst: jest.fn(actual.nearestFirst)};
});

const [tellConnection] = NetInfo.addEventListener.mock.lastCall;

let server;
beforeEach(() => {
  freshPhone();
  server = standInServer();
});

test('with reachability unknown there is no banner, and the queued report is sent', async () => {
  const id = reportActions.queue('POI001', 'busy', NOW);
  tellConnection({
    type: 'none',
    isConnected: false,
    isInternetReachable: false,
  });
  tellConnection({
    type: 'unknown',
    isConnected: null,
    isInternetReachable: null,
  });
  await launchApp();
  expect(screen.getByText('Updated 18:25')).toBeOnTheScreen();
  expect(screen.queryByTestId('feed-banner')).toBeNull();
  expect(server.writes('POST /reports')).toEqual([
    {
      id,
      neighborhoodId: 'POI001',
      level: 'busy',
      createdAt: '2027-01-08T18:30:00+09:00',
    },
  ]);
});

test.each([
  [503, {}, 'queued', null],
  [429, {code: 'RATE_LIMITED'}, 'queued', null],
  [429, {code: 'REPORT_TOO_SOON'}, 'rejected', /once every 30 minutes/],
  [400, {}, 'rejected', /could not be accepted/],
])('a report answered %i %j ends %s', async (status, body, outcome, toast) => {
  server.refusals['POST /reports'] = [status, body];
  reportActions.queue('POI001', 'busy', NOW);
  await launchApp();
  expect(useReports.getState().reports).toMatchObject([{status: outcome}]);
  if (toast) expect(screen.getByText(toast)).toBeOnTheScreen();
});

test('a server with no readings yet is asked again soon, but not in a rush', async () => {
  server.replies['/snapshots'] = [];
  await launchApp();
  expect(screen.getByText('Waiting for the city’s data')).toBeOnTheScreen();
  for (let wait = 0; wait < 40; wait++) await settle(5000);
  const asked = server.requests.filter(({route}) => route === 'GET /snapshots');
  expect(asked.length).toBeGreaterThan(3);
  expect(asked.length).toBeLessThan(16);
});

test('a tapped alert opens its neighborhood, also when it starts the app', async () => {
  const tapOn = neighborhoodId => ({
    notification: {request: {content: {data: {neighborhoodId}}}},
  });
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    tapOn('POI003'),
  );
  await launchApp();
  expect(screen.getByRole('heading', {name: 'Area 3'})).toBeOnTheScreen();

  act(() =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](
      tapOn(null),
    ),
  );
  await settle();
  expect(
    screen.getByText('Star a neighborhood from the map'),
  ).toBeOnTheScreen();
});

test('a screen that throws offers the way back, and works again afterwards', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp();
  weekend.nearestFirst.mockImplementation(() => {
    throw new Error('Broken');
  });
  await press('Weekend', 'tab');
  expect(
    screen.getByText(/Something went wrong on this screen/),
  ).toBeOnTheScreen();

  weekend.nearestFirst.mockImplementation(
    jest.requireActual('../core/weekend').nearestFirst,
  );
  await press('Open the map');
  expect(screen.getByTestId('time-slider')).toBeOnTheScreen();
  await press('Weekend', 'tab');
  expect(screen.getByTestId('site-row')).toBeOnTheScreen();
  quiet.mockRestore();
});

test('Share hands the system a summary with names intact, and a link', async () => {
  await launchApp();
  await press('Weekend', 'tab');
  await press('Share');
  expect(Share.open.mock.lastCall[0].message.split('\n')).toEqual([
    'Quietest sites forecast for Sat 9 Jan · All regions',
    '• 해운대, 동백섬/누리마루 [APEC] 🌊 (Haeundae, Dongbaekseom/Nurimaru 🌊 · Haeundae-gu, Busan): Low',
    'http://127.0.0.1:3000/weekend?date=2027-01-09',
  ]);
});

test('Directions falls back to the map’s web page when the map app is missing', async () => {
  courseActions.save(COURSE);
  await launchApp();
  await press('Courses', 'tab');
  await press('Directions');
  Linking.openURL.mockRejectedValueOnce(new Error('No app'));
  await press('Naver Map');
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    expect.stringMatching(
      /^nmap:\/\/route\/walk\?slat=37\.5798.*&appname=org\.seoulcongestionmap\.app\.dev$/,
    ),
    expect.stringMatching(
      /^https:\/\/map\.naver\.com\/p\/directions\/126\.9767,37\.5798,.*\/walk$/,
    ),
  ]);
});

test('the system’s time picker sets the briefing in Seoul’s digits', async () => {
  useStars.setState({stars: [starOf('POI001', {briefing: true})]});
  const {open} = DateTimePickerAndroid;
  await launchApp();
  await press('Stars', 'tab');
  if (Platform.OS === 'android') await press('Briefing time, 08:00');
  const picker =
    open.mock.lastCall?.[0] ??
    screen.UNSAFE_getByProps({display: 'compact', mode: 'time'}).props;

  expect(picker.value.getHours()).toBe(8);
  act(() => picker.onValueChange({}, new Date(2001, 0, 15, 6, 45)));
  await settle();
  expect(server.writes('PUT /stars').at(-1)).toMatchObject([
    {briefingTime: '06:45'},
  ]);
});

test('on the Google map a tapped grid cell gets the double outline', async () => {
  await launchApp({googleKey: true});
  await tapGoogleMap(AREAS[0].centroid);
  await press('Details');
  await press('Population grid', 'switch');
  fireEvent(
    within(screen.getByTestId('grid-map')).getByTestId('google-map'),
    'mapReady',
  );
  await tapGoogleMap(server.replies['/grid'][1].center);

  expect(screen.getByTestId('grid-readout')).toHaveTextContent(
    '900 residentsNo. 1 of 2 cells in this neighborhood',
  );
  expect(
    screen.getAllByTestId(/^outline-/).map(ring => ring.props.strokeColor),
  ).toEqual(['#FFFFFF', '#000000']);
  expect(screen.getByTestId('cell-cell1').props.radius).toBeCloseTo(
    3 * screen.getByTestId('cell-cell0').props.radius,
  );
});
