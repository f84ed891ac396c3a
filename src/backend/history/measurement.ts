import type {Level} from '../../core/levels';
import {seoulInstant} from '../../core/seoulTime';

export const EARLIEST_READING = seoulInstant('2000-01-01');
export const MAX_HEAD_COUNT = 100_000_000;

/** One reading as the city measured it. The area and the time identify it. */
export type Measurement = {
  neighborhoodId: string;
  observedAt: number;
  level: Level;
  popMin: number;
  popMax: number;
};
