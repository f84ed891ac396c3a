import {createContext, use, useMemo, type ReactNode} from 'react';
import {currentReadings, type Reading} from '../../core/freshness';
import {slotAt, type Slot} from '../../core/seoulTime';
import {EMPTY_WEEK, unpackWeek, type TypicalWeek} from '../../core/typical';
import type {Source} from '../../core/wire/status';
import {
  useCityWeek,
  useNeighborhoods,
  useSnapshots,
  useStatus,
} from '../hooks/api/crowds';
import {useMinuteClock} from '../hooks/useMinuteClock';
import {toAreas, type Area} from '../lib/area';

export type City = {
  areas: Area[];
  areasById: ReadonlyMap<string, Area>;
  readings: ReadonlyMap<string, Reading>;
  weekOf: (areaId: string) => TypicalWeek;
  /** Undefined until the week has been loaded, and null while nothing is recorded. */
  recordingSince: string | null | undefined;
  source: Source | undefined;
  approximateOutlines: boolean;
  now: number;
  nowSlot: Slot;
};

const CityContext = createContext<City | null>(null);

export function useCity(): City {
  const city = use(CityContext);
  if (!city) throw new Error('useCity needs Surroundings');
  return city;
}

/** Derives the city's state once for every screen, so that a slider step only looks values up. */
export function CityProvider({children}: {children: ReactNode}) {
  const neighborhoods = useNeighborhoods().data;
  const snapshots = useSnapshots().data;
  const cityWeek = useCityWeek().data;
  const {source, approximateOutlines = false} = useStatus().data ?? {};
  const now = useMinuteClock();

  const shapes = useMemo(() => {
    const areas = toAreas(neighborhoods ?? []);
    return {areas, areasById: new Map(areas.map(area => [area.id, area]))};
  }, [neighborhoods]);

  const history = useMemo(() => {
    const weeks = new Map(
      Object.entries(cityWeek?.areas ?? {}).map(([id, packed]) => [
        id,
        unpackWeek(packed),
      ]),
    );
    return {
      weekOf: (id: string) => weeks.get(id) ?? EMPTY_WEEK,
      recordingSince: cityWeek?.recordingSince,
    };
  }, [cityWeek]);

  const city = useMemo(
    () => ({
      ...shapes,
      ...history,
      readings: currentReadings(snapshots ?? [], now),
      source,
      approximateOutlines,
      now,
      nowSlot: slotAt(now),
    }),
    [shapes, history, snapshots, source, approximateOutlines, now],
  );
  return <CityContext value={city}>{children}</CityContext>;
}
