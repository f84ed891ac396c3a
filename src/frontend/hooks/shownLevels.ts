import type {Level} from '../../core/levels';
import type {Slot} from '../../core/seoulTime';
import type {City} from '../contexts/CityContext';

export type ShownLevel = {level: Level; stale?: boolean};

/** Looks up what the map shows of an area: its reading on Now, and otherwise its typical value. */
export function shownLevelsAt(
  {readings, weekOf}: Pick<City, 'readings' | 'weekOf'>,
  slot: Slot | null,
): (areaId: string) => ShownLevel | undefined {
  return id =>
    slot === null ? readings.get(id) : (weekOf(id)[slot] ?? undefined);
}
