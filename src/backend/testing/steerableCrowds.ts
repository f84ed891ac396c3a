import type {Level} from '../../core/levels';
import type {Measurement} from '../history/measurement';
import {measuredBefore, type CrowdSource} from '../standIn/crowdSources';

/** Lets a test decide what the stand-in says. */
export function steerableCrowds(now: () => number) {
  const levels = new Map<string, Level | null>();
  const lastAnswers = new Map<string, Measurement | null>();
  const headCounts = new Map<string, {popMin: number; popMax: number}>();
  const thawed = new Set<string>();
  const failing = new Set<string>();
  let frozen = false;

  const steer =
    (source: CrowdSource): CrowdSource =>
    async neighborhoodId => {
      if (failing.has(neighborhoodId)) throw new Error('steered to fail');
      const last = lastAnswers.get(neighborhoodId);
      const isFrozen = frozen && !thawed.has(neighborhoodId);
      if (isFrozen && last !== undefined) return last;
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
      answer &&= {...answer, ...headCounts.get(neighborhoodId)};
      lastAnswers.set(neighborhoodId, answer);
      return answer;
    };

  const controls = {
    /** Null makes the feed answer that it has no record of the area. */
    setLevel: (id: string, level: Level | null) => void levels.set(id, level),
    setHeadCount: (id: string, popMin: number, popMax = popMin + 2000) =>
      void headCounts.set(id, {popMin, popMax}),
    /** The feed keeps answering with the readings that it last gave. */
    freeze() {
      frozen = true;
      thawed.clear();
    },
    /** These areas move on while the rest stay frozen. */
    thaw: (...ids: string[]) => ids.forEach(id => thawed.add(id)),
    /** Calls for these areas are refused, until `mend`. */
    fail: (...ids: string[]) => ids.forEach(id => failing.add(id)),
    mend: () => failing.clear(),
    unfreeze: () => void (frozen = false),
    reset() {
      for (const steered of [levels, headCounts, failing]) steered.clear();
      frozen = false;
    },
  };
  return {steer, controls};
}
