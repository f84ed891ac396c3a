import {useCity} from '../../../contexts/CityContext';
import {useMapView} from '../../../stores/mapView';
import {timelineOf, type Timeline} from './timeline';

/** One part of the timeline, so that only what shows the stop renders on a step. */
export function useTimeline<Part extends keyof Timeline>(part: Part) {
  const {nowSlot} = useCity();
  return useMapView(view => timelineOf(view, nowSlot)[part]);
}
