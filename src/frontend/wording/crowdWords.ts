import {type IntlShape} from 'react-intl';
import type {Reading} from '../../core/freshness';
import type {Level} from '../../core/levels';
import type {Trend} from '../../core/trend';
import {compareWithUsual, type Typical} from '../../core/typical';
import {defineMessages} from '../../core/wording/defineMessages';
import {levelWord} from '../../core/wording/levelWords';
import {momentText} from '../../core/wording/timeWords';

const trends = defineMessages({
  rising: {
    id: 'crowd.rising',
    defaultMessage: 'Rising',
    description: 'The head count, against half an hour before',
  },
  falling: {
    id: 'crowd.falling',
    defaultMessage: 'Falling',
    description: 'The head count, against half an hour before',
  },
  steady: {
    id: 'crowd.steady',
    defaultMessage: 'Steady',
    description: 'The head count, against half an hour before',
  },
});

const m = defineMessages({
  lastSeen: {
    id: 'verdict.lastSeen',
    defaultMessage: 'Last seen {level} at {time}',
    description: 'A reading too old to stand for now',
  },
  busier: {
    id: 'crowd.busier',
    defaultMessage: 'busier than usual',
    description: 'Follows a level: "Crowded · busier than usual"',
  },
  usual: {id: 'crowd.usual', defaultMessage: 'about as usual'},
  quieter: {
    id: 'crowd.quieter',
    defaultMessage: 'quieter than usual',
    description:
      'Follows any level, a busy one too, so it must not say that the place is quiet',
  },
  usually: {
    id: 'crowd.usually',
    defaultMessage: 'Usually {level}',
    description:
      'What was recorded for an hour of the week; never a prediction',
  },
  notEnough: {id: 'crowd.notEnough', defaultMessage: 'Not enough data'},
  headCount: {
    id: 'crowd.headCount',
    defaultMessage: '{range} people · measured {time}',
    description: '{range} is like "9,000–9,500"',
  },
});

export function lastSeenText(
  intl: IntlShape,
  {level, observedAt}: {level: Level; observedAt: number},
  now: number,
) {
  return intl.formatMessage(m.lastSeen, {
    level: levelWord(intl, level).toLowerCase(),
    time: momentText(intl, observedAt, now),
  });
}

/** For a list's row, where a stale level must not pass for the current one. */
export function readingText(
  intl: IntlShape,
  reading: Reading | undefined,
  now: number,
): string {
  return reading?.stale
    ? lastSeenText(intl, reading, now)
    : levelWord(intl, reading?.level);
}

/** "Crowded · busier than usual" */
export function comparedText(
  intl: IntlShape,
  reading: Reading,
  usual: Typical | null,
): string {
  const word = levelWord(intl, reading.level);
  if (reading.stale || !usual) return word;
  return `${word} · ${intl.formatMessage(m[compareWithUsual(reading.level, usual.level)])}`;
}

export function trendWord(intl: IntlShape, trend: Trend): string {
  return intl.formatMessage(trends[trend]);
}

export function headCountText(
  intl: IntlShape,
  {popMin, popMax, observedAt}: Reading,
  now: number,
): string {
  const range = [...new Set([popMin, popMax])]
    .map(count => intl.formatNumber(count))
    .join('–');
  return intl.formatMessage(m.headCount, {
    range,
    time: momentText(intl, observedAt, now),
  });
}

/** "Usually busy" */
export function usualText(intl: IntlShape, level: Level | undefined): string {
  if (!level) return intl.formatMessage(m.notEnough);
  return intl.formatMessage(m.usually, {
    level: levelWord(intl, level).toLowerCase(),
  });
}
