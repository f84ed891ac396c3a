import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';
import {slotOf} from '../../../core/seoulTime';
import {LEVEL_SWATCHES} from '../../lib/theme';
import {mapViewActions, useMapView} from '../../stores/mapView';
import {drawLog} from '../../testing/drawLog';
import {
  freshPhone,
  hidden,
  launchApp,
  settle,
  stepSlider,
  tapGoogleMap,
} from '../../testing/launchApp';
import {AREAS, standInServer} from '../../testing/standInServer';

beforeEach(() => {
  freshPhone();
  standInServer();
});

const googleMap = () => screen.getByTestId('google-map');

describe('the Google map', () => {
  test('comes back from another screen in the colours and sizes that it had', async () => {
    await launchApp({googleKey: true});
    const drawn = () =>
      screen
        .getAllByTestId(/^(area|dot)-POI/)
        .map(({props}) => [props.testID, props.fillColor, props.radius]);
    const atLaunch = drawn();
    await tapGoogleMap(AREAS[1].centroid);
    stepSlider();
    await settle();
    const before = drawn();
    expect(before).not.toEqual(atLaunch);

    fireEvent(googleMap(), 'reattach');
    await settle();
    expect(drawn()).toEqual(before);
  });

  test('gives a dot an edge as thick as a shape’s', async () => {
    await launchApp({googleKey: true});
    for (const id of ['dot-POI001', 'area-POI001'])
      expect(screen.getByTestId(id).props.strokeWidth).toBe(1);
  });

  test('names the areas, and a name opens its area', async () => {
    await launchApp({googleKey: true});
    const name = screen.getByTestId('name-POI003');
    expect(name.props.tracksViewChanges).toBe(false);
    fireEvent.press(name);
    await settle();
    expect(screen.getByRole('heading', {name: 'Area 3'})).toBeOnTheScreen();
  });

  test('lays out its names and dots again when a drag comes to rest', async () => {
    await launchApp({googleKey: true});
    const {lat, lng} = AREAS[6].centroid;
    fireEvent(googleMap(), 'dragTo', {
      center: {latitude: lat, longitude: lng},
      zoom: 15,
    });
    await settle();
    expect(
      screen.getAllByTestId(/^name-/).map(({props}) => props.testID),
    ).toEqual(['name-POI007']);
    expect(screen.getByTestId('dot-POI007').props.fillColor).toBe('#00000000');
    expect(useMapView.getState().middle.lng).toBeCloseTo(lng, 4);
  });

  test('rings an unusual crowd, on Now only', async () => {
    await launchApp({googleKey: true});
    // Crowded now, in an hour that is usually calm.
    expect(screen.getByTestId('unusual-POI008').props.strokeWidth).toBe(2.5);
    expect(screen.queryByTestId('unusual-POI001')).toBeNull();
    const legend = within(screen.getByTestId('legend'));
    expect(legend.getByText('Unusual crowd')).toBeOnTheScreen();

    stepSlider();
    expect(screen.queryAllByTestId(/^unusual-/)).toEqual([]);
    expect(legend.queryByText('Unusual crowd')).toBeNull();
  });
});

describe('the drawn map', () => {
  test('follows a finger by a transform, and draws nothing until it rests', async () => {
    await launchApp();
    const shift = () =>
      getAnimatedStyle(screen.getByTestId('map-ground', hidden)).transform[0]
        .translateX;
    const [before, {middle}] = [shift(), useMapView.getState()];
    drawLog.rendered.length = 0;

    act(() =>
      fireGestureHandler(getByGestureTestId('map-pan'), [
        {state: State.BEGAN, translationX: 0},
        {state: State.ACTIVE, translationX: 0},
        {translationX: 30},
        {translationX: 60},
        {state: State.END, translationX: 60, velocityX: 0},
      ]),
    );
    await settle(50);
    expect(shift() - before).toBeCloseTo(60);
    expect(drawLog.rendered).toEqual([]);
    expect(useMapView.getState().middle).toBe(middle);

    await settle();
    expect(useMapView.getState().middle.lng).toBeLessThan(middle.lng - 0.03);
  });

  test('fades from one colour to the next during Play, and not in a scrub', async () => {
    await launchApp();
    const fill = () =>
      screen.UNSAFE_getAllByProps({testID: 'area-POI001'})[0].props.fill;
    const fillOf = level => `${LEVEL_SWATCHES[level].fill}D9`;
    act(() => mapViewActions.showSlot(slotOf(6, 0)));
    expect(fill()).toBe(fillOf('quiet'));

    act(() => mapViewActions.playAt({day: 6, slot: slotOf(6, 1)}));
    const seen = new Set();
    for (let frame = 0; frame < 8; frame++) {
      seen.add(fill());
      await settle(70);
    }
    expect(seen.size).toBeGreaterThan(3);
    expect(fill()).toBe(fillOf('normal'));
  });
});
