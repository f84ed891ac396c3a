import type {Level} from '../../core/levels';
import type {Measurement} from '../history/measurement';
import {measuredBefore, type CrowdSource} from '../standIn/crowdSources';

/** Lets a test decide what the stand-in says. */
export function steerableCrowds(now: () => number) {
  const levels = new Map<string, Level | null>();
  const lastAnswers = new Map<string, Measurement | null>();
  let frozen = false;

  const steer =
    (source: CrowdSource): CrowdSource =>
    async neighborhoodId => {
      const last = lastAnswers.get(neighborhoodId);
      if (frozen && last !== undefined) return last;
      const level = levels.get(neighborhoodId);
      let answer = level === null ? null : await source(neighborhoodId);
      if (level) {
        const observedAt = measuredBefore(now());
        answer = {
          popMin: 1000,
          popMax: 1500,
          ...answer,
          neighborhoodId,
          observedAt,
          level,
        };
      }
      lastAnswers.set(neighborhoodId, answer);
      return answer;
    };

  const controls = {
    /** Null makes the feed answer that it has no record of the area. */
    setLevel: (id: string, level: Level | null) => void levels.set(id, level),
    /** The feed keeps answering with the readings that it last gave. */
    freeze: () => void (frozen = true),
    unfreeze: () => void (frozen = false),
    reset() {
      levels.clear();
      frozen = false;
    },
  };
  return {steer, controls};
}
