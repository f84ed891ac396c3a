import {ExtensionStorage} from '@bacons/apple-targets';
import {act, screen} from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import {Platform} from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import {buildWidgetTree} from 'react-native-android-widget/src/api/build-widget-tree';
import {DAY, MINUTE} from '../../core/seoulTime';
import {useStars} from '../stores/stars';
import {
  freshPhone,
  hidden,
  launchApp,
  phoneServices,
  press,
  settle,
  starOf,
  stepSlider,
  tapGoogleMap,
} from '../testing/launchApp';
import {AREAS, NOW, SNAPSHOTS, standInServer} from '../testing/standInServer';
import {intlFor} from '../wording/intl';
import {androidWidget} from './AndroidWidget';
import {defineBackgroundTasks} from './tasks';
import {widgetContent} from './widgetContent';

let server;
beforeEach(() => {
  freshPhone();
  server = standInServer();
});

const iosTimeline = () =>
  JSON.parse(
    ExtensionStorage.written.get(
      'group.org.seoulcongestionmap.app.dev timeline',
    ),
  );

/** What the platform was last given to draw. */
function widget() {
  if (Platform.OS === 'ios') return JSON.stringify(iosTimeline()[0]);
  return JSON.stringify(
    buildWidgetTree(requestWidgetUpdate.mock.lastCall[0].renderWidget().light),
  );
}

test('acceptance 5 and 11: the widget lists a new star, and empties with "Delete my data"', async () => {
  await launchApp({googleKey: true});
  expect(widget()).toContain('Add stars in the app');
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalled();

  await tapGoogleMap(AREAS[2].centroid);
  await press('Star');
  await press('Stars', 'tab');
  await press('Quiet alert', 'switch');
  expect(server.writes('PUT /stars').at(-1)).toMatchObject([
    {neighborhoodId: 'POI003', quietAlert: true},
  ]);
  for (const part of [
    'Area 3',
    'Busy',
    '#F0761E',
    '18:25',
    'seoulcongestion-dev://place/POI003',
  ]) {
    expect(widget().toLowerCase()).toContain(part.toLowerCase());
  }

  await press('Settings', 'tab');
  await press('Delete my data');
  await press('Delete');
  expect(widget()).toContain('Add stars in the app');
  expect(widget()).not.toContain('Area 3');
});

test('with the app closed, the task refreshes the widget and shows each alert once', async () => {
  useStars.setState({stars: [starOf('POI001', {quietAlert: true})]});
  const times = {
    createdAt: '2027-01-08T18:25:00+09:00',
    expiresAt: '2027-01-08T18:55:00+09:00',
  };
  server.replies['/messages'] = [
    {
      id: 'm1',
      kind: 'quiet',
      title: 'Area 1 is quiet',
      body: 'Go',
      neighborhoodId: 'POI001',
      ...times,
    },
  ];
  defineBackgroundTasks(phoneServices());
  const [, task] = TaskManager.defineTask.mock.lastCall;

  await Promise.all([task(), task()]);
  expect(widget()).toContain('Area 1');
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{content: {title: 'Area 1 is quiet', data: {neighborhoodId: 'POI001'}}}],
  ]);

  server.reachable = false;
  expect(await task()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  expect(widget()).toContain('Area 1');
});

test('the widget keeps itself current: by its own update on Android, by its timeline on iOS', async () => {
  useStars.setState({stars: [starOf('POI004')]});
  defineBackgroundTasks(phoneServices());
  if (Platform.OS === 'android') {
    const renderWidget = jest.fn();
    await registerWidgetTaskHandler.mock.lastCall[0]({
      widgetAction: 'WIDGET_UPDATE',
      renderWidget,
    });
    expect(
      JSON.stringify(buildWidgetTree(renderWidget.mock.lastCall[0].dark)),
    ).toContain('Area 4, Crowded');
  } else {
    await TaskManager.defineTask.mock.lastCall[1]();
    expect(iosTimeline().map(entry => entry.rows[0].faded)).toEqual([
      false,
      false,
      true,
    ]);
  }
});

test('when the background task is first to hear that the server went live, the open app drops the sample too', async () => {
  useStars.setState({stars: [starOf('POI001')]});
  server.replies['/status'].source = 'sample';
  const services = phoneServices();
  await launchApp({services});
  stepSlider();
  expect(screen.queryByTestId('hatching-POI001', hidden)).toBeNull();

  server.replies['/status'].source = 'live';
  server.replies['/patterns'] = {recordingSince: null, areas: {}};
  defineBackgroundTasks(services);
  await act(TaskManager.defineTask.mock.lastCall[1]);
  await settle(6 * MINUTE);
  expect(screen.queryByText('Sample data')).toBeNull();
  expect(screen.getAllByTestId('hatching-POI001', hidden)).not.toEqual([]);
});

describe('what a widget lists', () => {
  const inputs = {
    intl: intlFor('en'),
    stars: AREAS.map(({id}) => starOf(id)),
    neighborhoods: AREAS,
    snapshots: SNAPSHOTS,
    source: 'live',
  };

  test('is the first three stars, labelled when they are samples', () => {
    const {rows, note} = widgetContent(
      {
        ...inputs,
        intl: intlFor('ko'),
        source: 'sample',
        snapshots: SNAPSHOTS.slice(1),
      },
      NOW,
    );
    expect(rows.map(({name, level}) => `${name} ${level}`)).toEqual([
      '동네 1 데이터 없음',
      '동네 2 보통',
      '동네 3 약간 붐빔',
    ]);
    expect(note).toMatch(/^샘플 데이터 · /);
  });

  test('says that a stale level was last seen, to a screen reader too', () => {
    const stale = widgetContent(inputs, NOW + 20 * MINUTE);
    expect(stale.rows[2].level).toBe('Last seen busy');
    expect(
      JSON.stringify(buildWidgetTree(androidWidget(stale).light)),
    ).toContain('"accessibilityLabel":"Area 3, Last seen busy"');
  });

  test('keeps the name of a star that the city no longer lists', () => {
    const names = {name: 'Old Market', nameKo: '옛 시장'};
    const stars = [starOf('POI099', {names})];
    expect(widgetContent({...inputs, stars}, NOW).rows).toMatchObject([
      {name: 'Old Market', level: 'No longer listed'},
    ]);
  });

  test('has the day beside the time, whether or not it is drawn again by Sunday', () => {
    expect(widgetContent(inputs, NOW).note).toBe('Updated Fri 8 Jan 18:25');
    expect(widgetContent(inputs, NOW + 2 * DAY)).toMatchObject({
      note: 'Updated Fri 8 Jan 18:25',
      rows: Array(3).fill({faded: true}),
    });
  });
});
