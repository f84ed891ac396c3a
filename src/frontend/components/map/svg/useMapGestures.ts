import {useEffect, useMemo, useRef} from 'react';
import {Platform, type View} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {keptNearCity, panned, pointAt, zoomed, type Frame} from '../frame';
import type {MapRendererProps} from '../MapRenderer';
import type {LiveFrame} from './useLiveFrame';

const FLING_SECONDS = 0.12;
const SLOWEST_FLING = 300;
const WHEEL_PIXELS_PER_DOUBLING = 260;

export function useMapGestures(
  {live, rest, stop, glideTo}: LiveFrame,
  {viewport, onTap, onUserMove}: MapRendererProps,
) {
  const surface = useRef<View>(null);

  const gesture = useMemo(() => {
    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .runOnJS(true)
      .maxDistance(10)
      .onStart(({x, y}) => {
        const frame = live.get();
        onTap(pointAt(frame, x, y), frame.metresPerDp);
      });
    if (!onUserMove) return tap;

    const {cancel, soon} = rest;
    const takeHold = () => {
      'worklet';
      stop();
      scheduleOnRN(cancel);
      scheduleOnRN(onUserMove);
    };
    const show = (frame: Frame) => {
      'worklet';
      live.set(keptNearCity(frame, viewport));
    };

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .minDistance(10)
      .averageTouches(true)
      .onStart(takeHold)
      .onChange(({changeX, changeY}) =>
        show(panned(live.get(), changeX, changeY)),
      )
      .onEnd(({velocityX, velocityY}, finished) => {
        if (!finished || Math.hypot(velocityX, velocityY) < SLOWEST_FLING)
          return scheduleOnRN(soon);
        const flung = panned(
          live.get(),
          velocityX * FLING_SECONDS,
          velocityY * FLING_SECONDS,
        );
        glideTo(keptNearCity(flung, viewport));
      });
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onStart(takeHold)
      .onChange(({scaleChange, focalX, focalY}) =>
        show(zoomed(live.get(), scaleChange, focalX, focalY)),
      )
      .onEnd(() => scheduleOnRN(soon));
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [live, rest, stop, glideTo, viewport, onTap, onUserMove]);

  useEffect(() => {
    if (Platform.OS !== 'web' || !onUserMove) return;
    const element = surface.current as unknown as HTMLElement;
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      stop();
      onUserMove();
      const {left, top} = element.getBoundingClientRect();
      // A trackpad's pinch arrives as a wheel with ctrlKey and much smaller steps.
      const factor =
        2 **
        ((-event.deltaY * (event.ctrlKey ? 4 : 1)) / WHEEL_PIXELS_PER_DOUBLING);
      const [x, y] = [event.clientX - left, event.clientY - top];
      live.set(keptNearCity(zoomed(live.get(), factor, x, y), viewport));
      rest.soon();
    };
    element.addEventListener('wheel', onWheel, {passive: false});
    return () => element.removeEventListener('wheel', onWheel);
  }, [live, rest, stop, viewport, onUserMove]);

  return {gesture, surface};
}
