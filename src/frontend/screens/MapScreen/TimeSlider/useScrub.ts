import {useEffect, useMemo, useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {clamp} from '../../../lib/clamp';
import {tick} from '../../../platform/haptics';
import {
  mapViewActions,
  useMapView,
  type TimeChoice,
} from '../../../stores/mapView';
import {choiceAfter, choiceAtStop, LAST_STOP, timelineOf} from './timeline';
import {middleOf, stopAt, type Track} from './trackLayout';
import type {Thumb} from './useThumb';

const RUN_AFTER_MS = 800;
const RUN_HOUR_MS = 220;
/** While the hours run, a finger may tremble by this many bars without taking the thumb back. */
const RUN_SLACK = 2;

function dragTo(choice: TimeChoice) {
  if (choice.slot !== useMapView.getState().slot) tick();
  mapViewActions.dragTo(choice);
}

/** The thumb follows the finger on the UI thread; JavaScript hears only of each new stop. */
export function useScrub(
  track: Track,
  {x: thumbX, held, running, settle, currentSlot}: Thumb,
  onWeekday: boolean,
) {
  const fingerStop = useSharedValue(-1);
  /** -1 or 1 while the finger is at that end. */
  const end = useSharedValue(0);
  /** A drag along a weekday stops at its first hour, so that overshooting does not lose the day. */
  const firstStop = useSharedValue(0);
  const runTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(runTimer.current), []);

  return useMemo(() => {
    const reach = (stop: number) =>
      dragTo(
        choiceAtStop(timelineOf(useMapView.getState(), currentSlot()), stop),
      );

    const runOn = (hours: number, wait = RUN_AFTER_MS) => {
      clearTimeout(runTimer.current);
      if (hours === 0) return;
      runTimer.current = setTimeout(() => {
        running.set(true);
        dragTo(choiceAfter(useMapView.getState(), hours, currentSlot()));
        runOn(hours, RUN_HOUR_MS);
      }, wait);
    };

    const follow = (x: number) => {
      'worklet';
      const first = middleOf(track, firstStop.get());
      const last = middleOf(track, LAST_STOP);
      const slack = running.get() ? RUN_SLACK * track.pitch : 1;
      const back = firstStop.get() > 0 && x <= first + slack;
      const atEnd = x >= last - slack ? 1 : back ? -1 : 0;
      if (atEnd !== end.get()) {
        end.set(atEnd);
        running.set(false);
        scheduleOnRN(runOn, atEnd);
      }
      if (running.get()) return fingerStop.set(-1);

      const within = clamp(x, first, last);
      thumbX.set(within);
      const stop = stopAt(track, within);
      if (stop === fingerStop.get()) return;
      fingerStop.set(stop);
      scheduleOnRN(reach, stop);
    };

    return (
      Gesture.Pan()
        .withTestId('scrub')
        .minDistance(0)
        .maxPointers(1)
        .shouldCancelWhenOutside(false)
        .onBegin(({x}) => {
          held.set(true);
          fingerStop.set(-1);
          firstStop.set(onWeekday && stopAt(track, x) > 0 ? 1 : 0);
          follow(x);
        })
        .onStart(({x}) => follow(x))
        .onUpdate(({x}) => follow(x))
        // Also runs when the system cancels the touch.
        .onFinalize(({x}, lifted) => {
          if (lifted && !running.get() && stopAt(track, x) === 0)
            scheduleOnRN(reach, 0);
          held.set(false);
          running.set(false);
          end.set(0);
          scheduleOnRN(runOn, 0);
          scheduleOnRN(settle);
        })
    );
  }, [
    track,
    currentSlot,
    onWeekday,
    settle,
    thumbX,
    held,
    running,
    fingerStop,
    firstStop,
    end,
  ]);
}
