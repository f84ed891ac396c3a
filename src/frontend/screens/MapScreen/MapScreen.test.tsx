import {act, screen} from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import {BackHandler, Platform} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {animateCamera} from 'react-native-maps';
import {slotOf} from '../../../core/seoulTime';
import {settingsActions} from '../../stores/settings';
import {drawLog} from '../../testing/drawLog';
import {
  freshPhone,
  hapticsFelt,
  hidden,
  launchApp,
  press,
  settle,
  stepSlider,
  tapGoogleMap,
} from '../../testing/launchApp';
import {AREAS, standInServer, weekOfArea} from '../../testing/standInServer';

let server;
beforeEach(() => {
  freshPhone();
  server = standInServer();
});

const spoken = () => screen.getByTestId('time-slider').props['aria-valuetext'];

test('on the Google map no polygon remounts or changes order', async () => {
  settingsActions.change({theme: 'dark'});
  await launchApp({googleKey: true});
  const order = () =>
    screen.getAllByTestId(/^(area|dot)-POI/).map(shape => shape.props.testID);
  const before = order();
  expect(before).toHaveLength(2 * AREAS.length);
  drawLog.mounted.length = 0;

  for (const area of [AREAS[1], AREAS[4]]) {
    await tapGoogleMap(area.centroid);
    expect(screen.getByRole('heading', {name: area.name})).toBeOnTheScreen();
    expect(animateCamera.mock.lastCall[0].center.latitude).toBeCloseTo(
      area.centroid.lat,
    );
    expect(screen.getByTestId('map-dimming').props.holes[0][0].longitude).toBe(
      area.polygon.coordinates[0][0][0],
    );
  }
  const hatched = [];
  for (let step = 0; step < 24; step++) {
    stepSlider();
    expect(order()).toEqual(before);
    hatched.push(screen.queryAllByTestId('hatching-POI008').length > 0);
  }
  expect(drawLog.mounted).toEqual([]);
  expect(hatched).toEqual(expect.arrayContaining([true, false]));
  for (const polygon of screen.getAllByTestId(/^area-POI/)) {
    expect(polygon.props).toMatchObject({
      tappable: false,
      holes: [],
      fillColor: expect.stringMatching(/^#/),
    });
  }
});

test.each([
  ['Google', true],
  ['SVG', false],
])(
  'a step on the %s map redraws only the areas that changed, with no request',
  async (_, googleKey) => {
    await launchApp({googleKey});
    stepSlider();
    server.requests.length = 0;

    for (let slot = slotOf(5, 20); slot < slotOf(6, 6); slot++) {
      drawLog.rendered.length = 0;
      stepSlider();
      const changed = AREAS.filter(
        (_, index) =>
          weekOfArea(index)[slot]?.level !== weekOfArea(index)[slot - 1]?.level,
      );
      expect(changed.length).toBeLessThan(AREAS.length);
      expect(drawLog.rendered.sort()).toEqual(
        changed.flatMap(({id}) => [`area-${id}`, `dot-${id}`]).sort(),
      );
    }
    await settle();
    expect(server.requests).toEqual([]);
  },
);

test('a screen reader steps the slider, and hears the day, time and level', async () => {
  await launchApp({googleKey: true});
  await tapGoogleMap(AREAS[0].centroid);
  expect(spoken()).toBe('Now, quiet');
  stepSlider();
  expect(spoken()).toBe('Friday 19:00, usually crowded');
  stepSlider('decrement');
  stepSlider('decrement');
  expect(spoken()).toBe('Now, quiet');
  expect(hapticsFelt()).toBe(2);
});

test('a drag gives one haptic a step, however many moves it has', async () => {
  await launchApp();
  act(() =>
    fireGestureHandler(getByGestureTestId('scrub'), [
      {state: State.BEGAN, x: 10},
      {state: State.ACTIVE, x: 11},
      {x: 2000},
      {x: 2001},
      {state: State.CANCELLED, x: 2001},
    ]),
  );
  await settle();
  expect(spoken()).toMatch(/^Saturday 18:00/);
  expect(hapticsFelt()).toBe(1);
});

(Platform.OS === 'android' ? test : test.skip)(
  'the back button returns to Now, then closes the card',
  async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await launchApp({googleKey: true});
    await tapGoogleMap(AREAS[0].centroid);
    stepSlider();

    act(() => listen.mock.lastCall[1]());
    expect(spoken()).toBe('Now, quiet');
    act(() => listen.mock.lastCall[1]());
    expect(screen.queryByTestId('place-card', hidden)).toBeNull();
  },
);

test('where the system will not ask again, the location banner opens its settings', async () => {
  await launchApp();
  await press('Enable location');
  expect(Linking.openSettings).toHaveBeenCalled();
});
