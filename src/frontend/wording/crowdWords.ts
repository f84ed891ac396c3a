import {type IntlShape} from 'react-intl';
import type {Reading} from '../../core/freshness';
import type {Level} from '../../core/levels';
import {hourLabel, hourOf, weekdayOf, type Slot} from '../../core/seoulTime';
import {compareWithUsual, type Typical} from '../../core/typical';
import type {Verdict} from '../../core/verdict';
import {levelWord} from '../../core/wording/levelWords';
import {defineMessages} from './defineMessages';
import {momentText, weekdayName} from './timeWords';

export {levelWord, sourceText} from '../../core/wording/levelWords';

const verdicts = defineMessages({
  good: {id: 'verdict.good', defaultMessage: 'Good time to go'},
  quieterLater: {
    id: 'verdict.quieterLater',
    defaultMessage: 'Busy now — quieter around {hour}',
  },
  busyForAWhile: {
    id: 'verdict.busyForAWhile',
    defaultMessage: 'Busy for a while',
  },
  busyFrom: {
    id: 'verdict.busyFrom',
    defaultMessage: 'Calm now — usually busy from {hour}',
  },
  unusual: {
    id: 'verdict.unusual',
    defaultMessage:
      'Unusually {level, select, busy {busy} other {crowded}} now',
  },
  unknownLater: {
    id: 'verdict.unknownLater',
    defaultMessage: '{level} now — not enough data for later',
  },
  lastSeen: {
    id: 'verdict.lastSeen',
    defaultMessage: 'Last seen {level} at {time}',
  },
});

const m = defineMessages({
  busier: {id: 'crowd.busier', defaultMessage: 'busier than usual'},
  usual: {id: 'crowd.usual', defaultMessage: 'about as usual'},
  quieter: {id: 'crowd.quieter', defaultMessage: 'quieter than usual'},
  usually: {id: 'crowd.usually', defaultMessage: 'Usually {level}'},
  notEnough: {id: 'crowd.notEnough', defaultMessage: 'Not enough data'},
  recorded: {
    id: 'crowd.recorded',
    defaultMessage:
      '{count, plural, one {# {weekday}} other {# {weekday}s}} recorded',
  },
  headCount: {
    id: 'crowd.headCount',
    defaultMessage: '{range} people · measured {time}',
  },
});

export function verdictText(
  intl: IntlShape,
  verdict: Verdict,
  now: number,
): string {
  switch (verdict.kind) {
    case 'noData':
      return levelWord(intl, undefined);
    case 'quieterLater':
    case 'busyFrom':
      return intl.formatMessage(verdicts[verdict.kind], {
        hour: hourLabel(hourOf(verdict.slot)),
      });
    case 'unknownLater':
      return intl.formatMessage(verdicts.unknownLater, {
        level: levelWord(intl, verdict.level),
      });
    case 'unusual':
      return intl.formatMessage(verdicts.unusual, {level: verdict.level});
    case 'lastSeen':
      return lastSeenText(intl, verdict, now);
    default:
      return intl.formatMessage(verdicts[verdict.kind]);
  }
}

function lastSeenText(
  intl: IntlShape,
  {level, observedAt}: {level: Level; observedAt: number},
  now: number,
) {
  return intl.formatMessage(verdicts.lastSeen, {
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
  reading: Reading | undefined,
  usual: Typical | null | undefined,
): string {
  const word = levelWord(intl, reading?.level);
  if (!reading || reading.stale || !usual) return word;
  return `${word} · ${intl.formatMessage(m[compareWithUsual(reading.level, usual.level)])}`;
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

/** "Usually busy · 9 Fridays recorded" */
export function recordedText(
  intl: IntlShape,
  typical: Typical | null | undefined,
  slot: Slot,
): string {
  const usual = usualText(intl, typical?.level);
  if (!typical) return usual;
  const weekday = weekdayName(intl, weekdayOf(slot), 'long');
  return `${usual} · ${intl.formatMessage(m.recorded, {count: typical.dayCount, weekday})}`;
}
