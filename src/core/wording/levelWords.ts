import type {ForecastLevel, Level} from '../levels';
import type {Source} from '../wire/status';
import {defineMessages, type Formatter} from './defineMessages';

const levels = defineMessages({
  quiet: {
    id: 'level.quiet',
    defaultMessage: 'Quiet',
    description:
      'The lowest of the city’s four crowd levels; use the city’s own words for them',
  },
  normal: {
    id: 'level.normal',
    defaultMessage: 'Normal',
    description: 'The second of the city’s four crowd levels',
  },
  busy: {
    id: 'level.busy',
    defaultMessage: 'Busy',
    description: 'The third of the city’s four crowd levels',
  },
  crowded: {
    id: 'level.crowded',
    defaultMessage: 'Crowded',
    description: 'The highest of the city’s four crowd levels',
  },
  none: {id: 'level.none', defaultMessage: 'No data'},
  low: {
    id: 'level.low',
    defaultMessage: 'Low',
    description: 'The lowest of a tourist site’s three forecast levels',
  },
  medium: {
    id: 'level.medium',
    defaultMessage: 'Medium',
    description: 'The middle one of a tourist site’s three forecast levels',
  },
  high: {
    id: 'level.high',
    defaultMessage: 'High',
    description: 'The highest of a tourist site’s three forecast levels',
  },
});

const sources = defineMessages({
  sample: {
    id: 'source.sample',
    defaultMessage: 'Sample data',
    description: 'Labels invented values, which must never pass for live ones',
  },
  recording: {
    id: 'source.recording',
    defaultMessage: 'Replay of recorded data',
  },
});

export function levelWord(
  intl: Formatter,
  level: Level | ForecastLevel | undefined,
): string {
  return intl.formatMessage(levels[level ?? 'none']);
}

/** The label of values that are not live. Grids and forecasts are never replayed. */
export function sourceText(
  intl: Formatter,
  source: Source | undefined,
  values: 'crowds' | 'other' = 'crowds',
): string | null {
  if (!source || source === 'live') return null;
  return intl.formatMessage(
    values === 'crowds' ? sources[source] : sources.sample,
  );
}
