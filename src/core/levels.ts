export const LEVELS = ['quiet', 'normal', 'busy', 'crowded'] as const;
export type Level = (typeof LEVELS)[number];

export const FORECAST_LEVELS = ['low', 'medium', 'high'] as const;
export type ForecastLevel = (typeof FORECAST_LEVELS)[number];

export function scoreOf(level: Level): number {
  return LEVELS.indexOf(level) + 1;
}

/** A mean of x.5 rounds up. */
export function levelOfMean(meanScore: number): Level {
  if (meanScore < 1.5) return 'quiet';
  if (meanScore < 2.5) return 'normal';
  return meanScore < 3.5 ? 'busy' : 'crowded';
}

export function isCalm(level: Level): boolean {
  return level === 'quiet' || level === 'normal';
}

/** The rate is 0 to 100 against the site's own peak; no levels are published. */
export function forecastLevelOf(rate: number): ForecastLevel {
  if (rate < 50) return 'low';
  return rate < 80 ? 'medium' : 'high';
}
