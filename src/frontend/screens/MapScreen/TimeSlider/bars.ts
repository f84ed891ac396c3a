import {freshLevel} from '../../../../core/freshness';
import {isCalm, scoreOf, type Level} from '../../../../core/levels';
import {EMPTY_WEEK} from '../../../../core/typical';
import {usualFor} from '../../../../core/verdict';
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

/** Null where there is not enough data. `usual` is for the hour in which `live` was measured. */
export type Bars = {live: Bar | null; usual: Bar | null; week: (Bar | null)[]};

/** Under the city's bars: a sliver that shows the hour has data. */
const GROUND = 0.08;
/** With no marks above them, the city's bars may rise into the lane. */
const CITY_HEIGHT = 1.25;
/** The share of all areas that fills a bar, at the least, so that a handful never look like a crush. */
const LEAST_FULL_SHARE = 0.2;

export function heightOf(bar: Bar): number {
  return bar.parts.reduce((sum, part) => sum + part, 0);
}

export function shareOfScore(score: number): number {
  return score / scoreOf('crowded');
}

function placeBar(
  value: {level: Level; meanScore?: number} | null | undefined,
): Bar | null {
  if (!value) return null;
  const {level, meanScore = scoreOf(level)} = value;
  return {
    level,
    parts: STACK.map(part => (part === level ? shareOfScore(meanScore) : 0)),
  };
}

type Values = Pick<City, 'areas' | 'readings' | 'weekOf' | 'weekAroundNowOf'>;

function usualOf({readings, weekAroundNowOf}: Values, areaId: string) {
  const reading = readings.get(areaId);
  return reading && !reading.stale
    ? usualFor(reading, weekAroundNowOf(areaId))
    : undefined;
}

export function placeBars(city: Values, areaId: string): Bars {
  const level = freshLevel(city.readings.get(areaId));
  return {
    live: placeBar(level && {level}),
    usual: placeBar(usualOf(city, areaId)),
    week: city.weekOf(areaId).map(placeBar),
  };
}

/** Each bar counts the areas that are busy or crowded. */
export function cityBars(city: Values): Bars {
  const {areas, readings, weekOf} = city;
  function countsOf(levelOf: (areaId: string) => Level | undefined) {
    const levels = areas.flatMap(({id}) => levelOf(id) ?? []);
    // A few areas cannot speak for the city.
    if (levels.length === 0 || levels.length < areas.length / 2) return null;
    return levels.filter(level => !isCalm(level));
  }
  const live = countsOf(id => freshLevel(readings.get(id)));
  const usual = countsOf(id => usualOf(city, id)?.level);
  const week = EMPTY_WEEK.map((_, slot) =>
    countsOf(id => weekOf(id)[slot]?.level),
  );

  // One scale for the whole week, so that days can be compared.
  const full = Math.max(
    areas.length * LEAST_FULL_SHARE,
    ...[live, usual, ...week].map(busy => busy?.length ?? 0),
  );
  const barOf = (busy: Level[] | null): Bar | null =>
    busy && {
      busyCount: busy.length,
      parts: STACK.map(part =>
        part === 'quiet'
          ? GROUND
          : (busy.filter(level => level === part).length / full) * CITY_HEIGHT,
      ),
    };
  return {live: barOf(live), usual: barOf(usual), week: week.map(barOf)};
}
