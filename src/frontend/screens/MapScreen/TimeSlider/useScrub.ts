import {useEffect, useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {mapViewActions} from '../../../stores/mapView';
import {clamp} from '../../../lib/clamp';
import {LAST_STOP} from './timeline';
import {middleOf, stopAt, type Track} from './trackLayout';

const SNAP = {duration: 120};
const {stopPlaying} = mapViewActions;

/** The thumb follows the finger on the UI thread; JavaScript hears only of each new stop. */
export function useScrub(
  track: Track,
  stop: number,
  onStep: (stop: number) => void,
) {
  const thumbX = useSharedValue(middleOf(track, stop));
  const thumbStop = useSharedValue(stop);
  const held = useSharedValue(false);

  // Keys, play, the day picker and links move the thumb too.
  useEffect(() => {
    if (held.get()) return;
    thumbStop.set(stop);
    thumbX.set(withTiming(middleOf(track, stop), SNAP));
  }, [track, stop, held, thumbStop, thumbX]);

  const gesture = useMemo(() => {
    const follow = (x: number) => {
      'worklet';
      thumbX.set(clamp(x, middleOf(track, 0), middleOf(track, LAST_STOP)));
      const reached = stopAt(track, x);
      if (reached === thumbStop.get()) return;
      thumbStop.set(reached);
      scheduleOnRN(onStep, reached);
    };
    return (
      Gesture.Pan()
        .withTestId('scrub')
        .minDistance(0)
        .maxPointers(1)
        .shouldCancelWhenOutside(false)
        .onBegin(({x}) => {
          held.set(true);
          scheduleOnRN(stopPlaying);
          follow(x);
        })
        .onStart(({x}) => follow(x))
        .onUpdate(({x}) => follow(x))
        // Also runs when the system cancels the touch.
        .onFinalize(() => {
          held.set(false);
          thumbX.set(withTiming(middleOf(track, thumbStop.get()), SNAP));
        })
    );
  }, [track, onStep, held, thumbStop, thumbX]);

  return {gesture, thumbX, held};
}
