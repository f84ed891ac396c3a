import {createIntl} from '@formatjs/intl';
import korean from '../../../messages/ko.json' with {type: 'json'};
import type {Reading} from '../../core/freshness';
import {mayBeClosed} from '../../core/gates';
import {isCalm, type Level} from '../../core/levels';
import {shortNamesOf} from '../../core/names';
import {seoulClock, slotAt} from '../../core/seoulTime';
import type {Typical} from '../../core/typical';
import type {Neighborhood} from '../../core/wire/areas';
import type {Language} from '../../core/wire/device';
import type {Source} from '../../core/wire/status';
import {
  defineMessages,
  type Formatter,
} from '../../core/wording/defineMessages';
import {levelWord, sourceText} from '../../core/wording/levelWords';
import {momentText, spokenHour} from '../../core/wording/timeWords';

const m = defineMessages({
  quietTitle: {
    id: 'alert.quietTitle',
    defaultMessage: '{name} is now quiet',
    description:
      'A notification: a starred place went from busy to the lowest level',
  },
  calmerTitle: {
    id: 'alert.calmerTitle',
    defaultMessage: '{name} has calmed down',
    description: 'A notification: a starred place went from busy to normal',
  },
  quietBody: {
    id: 'alert.quietBody',
    defaultMessage: 'It was busy, and is now {level} (measured at {time}).',
    description: 'A notification’s text; {time} is like "18:35"',
  },
  warningTitle: {
    id: 'alert.warningTitle',
    defaultMessage: '{name} is usually busy from {hour}',
    description:
      'A notification. It states a record, and must not read as a prediction.',
  },
  warningBody: {
    id: 'alert.warningBody',
    defaultMessage:
      'It is {level} now. That hour was busy on {busyDays} of {days, plural, one {# recorded day} other {# recorded days}}, and today may differ.',
    description:
      'A notification’s text: how often the coming hour was busy in the records',
  },
  briefingTitle: {id: 'alert.briefingTitle', defaultMessage: 'Your briefing'},
  lastSeen: {
    id: 'alert.lastSeen',
    defaultMessage: 'last seen {level} at {time}',
    description: 'In a briefing, after a place’s name, when its reading is old',
  },
  mayBeClosed: {
    id: 'alert.mayBeClosed',
    defaultMessage: 'may be closed now',
    description:
      'In a briefing, after the name of a place with gates, instead of its level',
  },
  quietestHour: {
    id: 'alert.quietestHour',
    defaultMessage: 'usually quietest at {hour}',
    description: 'Ends a place’s line in a briefing',
  },
  noHistory: {
    id: 'alert.noHistory',
    defaultMessage: 'not enough history for today',
    description:
      'Ends a place’s line in a briefing, instead of its quietest hour',
  },
  holiday: {
    id: 'alert.holiday',
    defaultMessage: 'Today is a public holiday, so this goes by Sundays.',
    description:
      'Ends a notification whose typical levels are those recorded on Sundays',
  },
});

// English is each message's default, so it needs no catalog.
const FORMATTERS: Record<Language, Formatter> = {
  en: createIntl({locale: 'en', defaultLocale: 'en'}),
  ko: createIntl({locale: 'ko', defaultLocale: 'en', messages: korean}),
};

export type Wording = ReturnType<typeof wordingFor>;

/** What the alerts say. Titles are labelled unless the data is live. */
export function wordingFor(
  language: Language,
  {now, source, isHoliday}: {now: number; source: Source; isHoliday: boolean},
) {
  const intl = FORMATTERS[language];
  const say = intl.formatMessage;
  const dotted = (...parts: (string | null)[]) =>
    parts.filter(Boolean).join(' · ');
  const labelled = (title: string) => dotted(title, sourceText(intl, source));
  const nameOf = (area: Neighborhood) =>
    shortNamesOf(area)[language === 'ko' ? 'nameKo' : 'name'];
  const wordOf = (level: Level | undefined) =>
    levelWord(intl, level).toLowerCase();
  const holidayNote = isHoliday ? say(m.holiday) : null;
  const slot = slotAt(now);

  function levelNow({gate}: Neighborhood, reading: Reading | undefined) {
    // A crowd at a palace after hours is worth knowing of; an empty one is not.
    const isBusy = reading && !reading.stale && !isCalm(reading.level);
    if (mayBeClosed(gate, slot) && !isBusy) return say(m.mayBeClosed);
    const level = wordOf(reading?.level);
    return reading?.stale
      ? say(m.lastSeen, {
          level,
          time: momentText(intl, reading.observedAt, now),
        })
      : level;
  }

  function outlook(quietest: number | 'unknown' | null) {
    if (quietest === null) return null;
    return quietest === 'unknown'
      ? say(m.noHistory)
      : say(m.quietestHour, {hour: spokenHour(intl, quietest)});
  }

  return {
    quiet(area: Neighborhood, {level, observedAt}: Reading) {
      const title = level === 'quiet' ? m.quietTitle : m.calmerTitle;
      return {
        title: labelled(say(title, {name: nameOf(area)})),
        body: say(m.quietBody, {
          level: wordOf(level),
          time: seoulClock(observedAt),
        }),
      };
    },
    warning(
      area: Neighborhood,
      {level}: Reading,
      {hour, usual}: {hour: number; usual: Typical},
    ) {
      const record = say(m.warningBody, {
        level: wordOf(level),
        busyDays: usual.busyDayCount ?? 0,
        days: usual.dayCount,
      });
      return {
        title: labelled(
          say(m.warningTitle, {
            name: nameOf(area),
            hour: spokenHour(intl, hour),
          }),
        ),
        body: holidayNote ? `${record} ${holidayNote}` : record,
      };
    },
    briefingFrame: {
      title: labelled(say(m.briefingTitle)),
      footnote: holidayNote,
    },
    briefingLine: (
      area: Neighborhood,
      reading: Reading | undefined,
      quietest: number | 'unknown' | null,
    ) =>
      dotted(`${nameOf(area)}: ${levelNow(area, reading)}`, outlook(quietest)),
  };
}
