import type {Services} from '../services';
import {AREA_FACTS} from './facts';

/** A phone may still hold an area that has left the city's list. */
export function isKnownArea({areas, typical}: Services, id: string): boolean {
  return areas.has(id) || AREA_FACTS.has(id) || typical.has(id);
}

/** The city numbers its areas in order, so a gap among today's codes is an area that has left. */
export function mayOnceHaveBeenListed(services: Services, id: string): boolean {
  return (
    isKnownArea(services, id) ||
    (/^POI\d{3}$/.test(id) &&
      [...AREA_FACTS.keys(), ...services.areas.keys()].some(code => code > id))
  );
}
