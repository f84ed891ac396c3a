import {levelOfMean, scoreOf, type Level} from './levels';
import {HOUR} from './seoulTime';
import type {AreaReading} from './wire/crowds';

export type Measured = {meanScore: number; level: Level};

/** The mean of each clock hour's readings, by hours ago: 0 is the current hour. */
export function measuredHours(
  readings: readonly Pick<AreaReading, 'level' | 'observedAt'>[],
  now: number,
): ReadonlyMap<number, Measured> {
  const scores = new Map<number, number[]>();
  for (const {level, observedAt} of readings) {
    const ago =
      Math.floor(now / HOUR) - Math.floor(Date.parse(observedAt) / HOUR);
    scores.set(ago, [...(scores.get(ago) ?? []), scoreOf(level)]);
  }
  return new Map(
    [...scores].map(([ago, all]) => {
      const meanScore = all.reduce((sum, score) => sum + score) / all.length;
      return [ago, {meanScore, level: levelOfMean(meanScore)}];
    }),
  );
}
