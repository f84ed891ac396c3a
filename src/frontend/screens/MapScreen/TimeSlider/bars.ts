import {freshLevel} from '../../../../core/freshness';
import {isCalm, scoreOf, type Level} from '../../../../core/levels';
import type {Slot} from '../../../../core/seoulTime';
import {EMPTY_WEEK} from '../../../../core/typical';
import type {City} from '../../../contexts/CityContext';

/** A bar's parts from the ground up. */
export const STACK = ['quiet', 'crowded', 'busy', 'normal'] as const;

export type Bar = {
  /** Shares of the track's height, in the order of STACK. */
  parts: number[];
  /** For one place. */
  level?: Level;
  /** For the whole city: how many areas are busy or crowded. */
  busyCount?: number;
};

/** Null where there is not enough data. */
export type Bars = {live: Bar | null; week: (Bar | null)[]};

/** Quiet is the city's ground: a sliver that shows the hour has data. */
const GROUND = 0.07;

export function heightOf(bar: Bar): number {
  return bar.parts.reduce((sum, part) => sum + part, 0);
}

function placeBar(level: Level, score: number): Bar {
  return {
    level,
    parts: STACK.map(part => (part === level ? score / scoreOf('crowded') : 0)),
  };
}

export function placeBars(
  {readings, weekOf}: Pick<City, 'readings' | 'weekOf'>,
  areaId: string,
): Bars {
  const level = freshLevel(readings.get(areaId));
  return {
    live: level ? placeBar(level, scoreOf(level)) : null,
    week: weekOf(areaId).map(
      typical => typical && placeBar(typical.level, typical.meanScore),
    ),
  };
}

export function cityBars({
  areas,
  readings,
  weekOf,
}: Pick<City, 'areas' | 'readings' | 'weekOf'>): Bars {
  const weeks = areas.map(({id}) => weekOf(id));
  const typicalAt = (slot: Slot) =>
    weeks.map(week => week[slot]?.level).filter(level => level !== undefined);
  const live = areas.flatMap(({id}) => freshLevel(readings.get(id)) ?? []);
  const week = EMPTY_WEEK.map((_, slot) => typicalAt(slot));

  const shareOf = (levels: Level[], level: Level) =>
    levels.filter(each => each === level).length / levels.length;
  // One scale for the whole week, so that days can be compared.
  const fullest = Math.max(
    0.25,
    ...[live, ...week].map(levels =>
      levels.length ? 1 - shareOf(levels, 'quiet') : 0,
    ),
  );

  const barOf = (levels: Level[]): Bar | null =>
    levels.length === 0
      ? null
      : {
          parts: STACK.map(part =>
            part === 'quiet'
              ? GROUND
              : (shareOf(levels, part) / fullest) * (1 - GROUND),
          ),
          busyCount: levels.filter(level => !isCalm(level)).length,
        };
  return {live: barOf(live), week: week.map(barOf)};
}
