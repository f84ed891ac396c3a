import {createContext, use, useMemo, type ReactNode} from 'react';
import {currentReadings, type Reading} from '../../core/freshness';
import {weekAround, type Holidays} from '../../core/holidays';
import {slotAt, startOfSeoulDay, type Slot} from '../../core/seoulTime';
import {EMPTY_WEEK, unpackWeeks, type TypicalWeek} from '../../core/typical';
import {isUnusual} from '../../core/verdict';
import type {CityWeek} from '../../core/wire/crowds';
import type {Source} from '../../core/wire/status';
import {
  useCityWeek,
  useNeighborhoods,
  useSnapshots,
  useStatus,
} from '../hooks/api/crowds';
import {useLoad} from '../hooks/api/useLoad';
import {useMinuteClock} from '../hooks/useMinuteClock';
import {toAreas, type Area} from '../lib/area';
import type {Load} from '../lib/load';

export type City = {
  areas: Area[];
  areasById: ReadonlyMap<string, Area>;
  readings: ReadonlyMap<string, Reading>;
  readingsLoad: Load;
  /** Where the crowd is far above what is usual. */
  unusualIds: ReadonlySet<string>;
  /** The rows as they were recorded. */
  weekOf: (areaId: string) => TypicalWeek;
  /** The rows that stand for yesterday, today and tomorrow: Sunday's on a weekday holiday. */
  weekAroundNowOf: (areaId: string) => TypicalWeek;
  weekLoad: Load;
  holidays: Holidays;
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

function historyOf(cityWeek: CityWeek | undefined, today: number) {
  const holidays = new Set<string>(cityWeek?.holidays);
  const aroundNow = weekAround(today, holidays);
  const recorded = cityWeek && unpackWeeks(cityWeek);
  const current = new Map(
    [...(recorded ?? [])].map(([id, week]) => [id, aroundNow(week)]),
  );
  return {
    weekOf: (id: string) => recorded?.get(id) ?? EMPTY_WEEK,
    weekAroundNowOf: (id: string) => current.get(id) ?? EMPTY_WEEK,
    holidays,
    recordingSince: cityWeek?.recordingSince,
  };
}

/** Derives the city's state once for every screen, so that a slider step only looks values up. */
export function CityProvider({children}: {children: ReactNode}) {
  const {source, approximateOutlines = false} = useStatus().data ?? {};
  const listed = useNeighborhoods().data;
  // Nothing is shown until it is known whether it needs the label of a sample.
  const neighborhoods = source && listed;
  const snapshots = useSnapshots();
  const cityWeek = useCityWeek();
  const readingsLoad = useLoad(snapshots);
  const weekLoad = useLoad(cityWeek);
  const now = useMinuteClock();
  const today = startOfSeoulDay(now);

  const shapes = useMemo(() => {
    const areas = toAreas(neighborhoods ?? []);
    return {areas, areasById: new Map(areas.map(area => [area.id, area]))};
  }, [neighborhoods]);

  const history = useMemo(
    () => historyOf(cityWeek.data, today),
    [cityWeek.data, today],
  );

  const live = useMemo(() => {
    const readings = currentReadings(snapshots.data ?? [], now);
    const unusual = [...readings].filter(([id, reading]) =>
      isUnusual(reading, history.weekAroundNowOf(id)),
    );
    return {
      readings,
      unusualIds: new Set(unusual.map(([id]) => id)),
      now,
      nowSlot: slotAt(now),
    };
  }, [snapshots.data, history, now]);

  const city = useMemo(
    () => ({
      ...shapes,
      ...history,
      ...live,
      readingsLoad,
      weekLoad,
      source,
      approximateOutlines,
    }),
    [
      shapes,
      history,
      live,
      readingsLoad,
      weekLoad,
      source,
      approximateOutlines,
    ],
  );

  return <CityContext value={city}>{children}</CityContext>;
}
