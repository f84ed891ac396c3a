import type {IntlShape} from 'react-intl';
import {hourOf} from '../../core/seoulTime';
import type {Verdict} from '../../core/verdict';
import {defineMessages} from '../../core/wording/defineMessages';
import {levelWord} from '../../core/wording/levelWords';
import {spokenHour} from '../../core/wording/timeWords';
import {lastSeenText} from './crowdWords';

const m = defineMessages({
  good: {id: 'verdict.good', defaultMessage: 'Good time to go'},
  quieterLater: {
    id: 'verdict.quieterLater',
    defaultMessage: 'Busy now — quieter around {hour}',
    description:
      '{hour} is the first hour that is usually calm, as people say it',
  },
  busyForAWhile: {
    id: 'verdict.busyForAWhile',
    defaultMessage: 'Busy for a while',
  },
  busyFrom: {
    id: 'verdict.busyFrom',
    defaultMessage: 'Calm now — usually busy from {hour}',
    description:
      'Calm is quiet or normal. The second half is a record, not a promise.',
  },
  unusuallyBusy: {
    id: 'verdict.unusuallyBusy',
    defaultMessage: 'Unusually busy now',
    description: 'A warning: the crowd is far above what is usual at this hour',
  },
  unusuallyCrowded: {
    id: 'verdict.unusuallyCrowded',
    defaultMessage: 'Unusually crowded now',
    description: 'The same warning, at the highest level',
  },
  unknownLater: {
    id: 'verdict.unknownLater',
    defaultMessage: '{level} now — not enough data for later',
    description: 'The level is known, but the next hour has no records',
  },
  onlyNow: {
    id: 'verdict.onlyNow',
    defaultMessage: '{level} now',
    description:
      'Stands for the verdict while the typical levels have not loaded',
  },
});

/** Until the week has loaded, nothing is said of later, not even that it is unknown. */
export function verdictText(
  intl: IntlShape,
  verdict: Verdict,
  now: number,
  weekLoaded = true,
): string {
  switch (verdict.kind) {
    case 'noData':
      return levelWord(intl, undefined);
    case 'quieterLater':
    case 'busyFrom':
      return intl.formatMessage(m[verdict.kind], {
        hour: spokenHour(intl, hourOf(verdict.slot)),
      });
    case 'unusual':
      return intl.formatMessage(
        verdict.level === 'busy' ? m.unusuallyBusy : m.unusuallyCrowded,
      );
    case 'unknownLater':
      return intl.formatMessage(weekLoaded ? m.unknownLater : m.onlyNow, {
        level: levelWord(intl, verdict.level),
      });
    case 'lastSeen':
      return lastSeenText(intl, verdict, now);
    default:
      return intl.formatMessage(m[verdict.kind]);
  }
}
