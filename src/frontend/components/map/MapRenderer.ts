import type {LatLng} from '../../../core/geometry';
import type {Viewport} from './camera';
import type {Frame} from './frame';
import type {Scene} from './scene';

export const GLIDE_MS = 380;

export type MapRendererProps = {
  scene: Scene;
  viewport: Viewport;
  /** The map moves when this changes. Null leaves it where it is. */
  target: Frame | null;
  onTap: (point: LatLng, metresPerDp: number) => void;
  /** Without it the map is fixed, so that a page can scroll past it. */
  onUserMove?: () => void;
  /** Asks for a scene that is laid out for this frame. */
  onReframe?: (frame: Frame) => void;
  onSettle?: (frame: Frame) => void;
};
