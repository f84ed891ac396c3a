import {useLayoutEffect, useRef} from 'react';
import {useCity} from '../../../contexts/CityContext';
import {useMapView} from '../../../stores/mapView';
import {timelineOf} from './timeline';

/** A browser writes each step straight to the element, with no render. */
export function useShownStop(
  write: (element: HTMLElement, stop: number) => void,
) {
  const {nowSlot} = useCity();
  const ref = useRef<HTMLElement>(null);
  const chosen = () => timelineOf(useMapView.getState(), nowSlot);
  const {stop, firstSlot} = chosen();

  useLayoutEffect(() => {
    let written: number | undefined;
    function update() {
      const timeline = chosen();
      // Another day brings a render, with that day's words.
      if (timeline.firstSlot !== firstSlot || timeline.stop === written) return;
      written = timeline.stop;
      if (ref.current) write(ref.current, written);
    }
    update();
    return useMapView.subscribe(update);
  });
  return {stop, ref};
}
