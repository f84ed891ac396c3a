import type {LatLng} from '../../core/geometry';
import type {Permission} from './permission';

/** The platform's way of finding the user. */
export type Locator = {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  position(): Promise<LatLng>;
};

/** An older position than this is looked for again. */
export const POSITION_KEEPS_FOR = 30_000;
