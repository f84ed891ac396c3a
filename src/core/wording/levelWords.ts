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
  normal: {id: 'level.normal', defaultMessage: 'Normal'},
  busy: {id: 'level.busy', defaultMessage: 'Busy'},
  crowded: {id: 'level.crowded', defaultMessage: 'Crowded'},
  none: {id: 'level.none', defaultMessage: 'No data'},
  low: {
    id: 'level.low',
    defaultMessage: 'Low',
    description: 'The lowest of a tourist site’s three forecast levels',
  },
  medium: {id: 'level.medium', defaultMessage: 'Medium'},
  high: {id: 'level.high', defaultMessage: 'High'},
});

const sources = defineMessages({
  sample: {id: 'source.sample', defaultMessage: 'Sample data'},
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
