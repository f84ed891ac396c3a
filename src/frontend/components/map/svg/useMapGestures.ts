import {useEffect, useMemo, useRef} from 'react';
import {Platform, type View} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import type {MapControls} from '../MapRenderer';
import {panned, pointAt, zoomed} from './frame';
import type {FrameControl} from './useFrame';

const FLING_SECONDS = 0.12;
const SLOWEST_FLING = 300;
const WHEEL_PIXELS_PER_DOUBLING = 260;

export function useMapGestures(
  {current, jumpTo, glideTo}: FrameControl,
  {onTap, onUserMove}: MapControls,
) {
  const surface = useRef<View>(null);

  const gesture = useMemo(() => {
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(10)
      .onStart(({x, y}) =>
        onTap(pointAt(current(), x, y), current().metresPerDp),
      );
    if (!onUserMove) return tap;

    const pan = Gesture.Pan()
      .runOnJS(true)
      .minDistance(10)
      .averageTouches(true)
      .onStart(onUserMove)
      .onChange(({changeX, changeY}) =>
        jumpTo(panned(current(), changeX, changeY)),
      )
      .onEnd(({velocityX, velocityY}, finished) => {
        if (!finished || Math.hypot(velocityX, velocityY) < SLOWEST_FLING)
          return;
        glideTo(
          panned(
            current(),
            velocityX * FLING_SECONDS,
            velocityY * FLING_SECONDS,
          ),
        );
      });
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onStart(onUserMove)
      .onChange(({scaleChange, focalX, focalY}) =>
        jumpTo(zoomed(current(), scaleChange, focalX, focalY)),
      );
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [current, jumpTo, glideTo, onTap, onUserMove]);

  useEffect(() => {
    if (Platform.OS !== 'web' || !onUserMove) return;
    const element = surface.current as unknown as HTMLElement;
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      onUserMove();
      const {left, top} = element.getBoundingClientRect();
      // A trackpad's pinch arrives as a wheel with ctrlKey and much smaller steps.
      const factor =
        2 **
        ((-event.deltaY * (event.ctrlKey ? 4 : 1)) / WHEEL_PIXELS_PER_DOUBLING);
      jumpTo(
        zoomed(current(), factor, event.clientX - left, event.clientY - top),
      );
    };
    element.addEventListener('wheel', onWheel, {passive: false});
    return () => element.removeEventListener('wheel', onWheel);
  }, [current, jumpTo, onUserMove]);

  return {gesture, surface};
}
