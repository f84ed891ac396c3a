import type {LatLng} from '../../../core/geometry';
import type {Camera, Viewport} from './camera';
import type {Scene} from './scene';

export type MapRendererProps = MapControls & {scene: Scene};

export type MapControls = {
  viewport: Viewport;
  /** The map moves when this changes. Null leaves it where it is. */
  target: Camera | null;
  onTap: (point: LatLng, metresPerDp: number) => void;
  /** Without it the map is fixed, so that a page can scroll past it. */
  onUserMove?: () => void;
  onSettle?: (center: LatLng) => void;
};
