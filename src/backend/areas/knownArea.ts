import type {Services} from '../services';
import {AREA_FACTS} from './facts';

/** A phone may still hold an area that has left the city's list. */
export function isKnownArea({areas, typical}: Services, id: string): boolean {
  return areas.has(id) || AREA_FACTS.has(id) || typical.has(id);
}
