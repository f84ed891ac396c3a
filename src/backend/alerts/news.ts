import {
  briefingTimesDue,
  earlyWarningFor,
  isQuietAlertDue,
  QUIET_ALERT_INTERVAL,
  quietestHourLeft,
} from '../../core/alertRules';
import {currentReadings} from '../../core/freshness';
import {isWeekdayHoliday, weekAround} from '../../core/holidays';
import {HOUR, startOfSeoulDay} from '../../core/seoulTime';
import type {Language, PushMessage} from '../../core/wire/device';
import type {Context} from '../context';
import type {LiveCrowds} from '../crowds/liveCrowds';
import type {TypicalValues} from '../history/typicalValues';
import type {Kind, Occasion, Recipient} from './recipients';
import {wordingFor, type Wording} from './wording';

type Text = Pick<PushMessage, 'title' | 'body' | 'neighborhoodId'>;
type TextFor = (to: Pick<Recipient, 'language' | 'starred'>) => Text;
type WordedOccasion = Occasion & {textFor: TextFor};

export type News = {
  occasions: Record<Kind, WordedOccasion[]>;
  briefingFor: TextFor;
};

export type CityState = Pick<Context, 'areas' | 'settings'> & {
  crowds: LiveCrowds;
  typical: TypicalValues;
};

/** What there is to tell at this moment, whoever may want it. */
export function newsAt(
  {areas, settings, crowds, typical}: CityState,
  now: number,
): News {
  const readings = currentReadings(crowds.rows(), now);
  const holidays = new Set(typical.holidays());
  const withHolidays = weekAround(now, holidays);
  const day = {
    now,
    source: settings.source,
    isHoliday: isWeekdayHoliday(now, holidays),
  };
  const [english, korean] = [wordingFor('en', day), wordingFor('ko', day)];
  const inBoth = <Value>(
    say: (wording: Wording) => Value,
  ): Record<Language, Value> => ({en: say(english), ko: say(korean)});

  const quiet: WordedOccasion[] = [];
  const warning: WordedOccasion[] = [];
  const lines = new Map<string, Record<Language, string>>();

  for (const [id, area] of areas) {
    const reading = readings.get(id);
    const week = withHolidays(typical.weekOf(id));
    const quietest = quietestHourLeft(week, now, area.gate);
    lines.set(
      id,
      inBoth(say => say.briefingLine(area, reading, quietest)),
    );
    if (!reading) continue;

    const about = (word: (say: Wording) => Omit<Text, 'neighborhoodId'>) => {
      const texts = inBoth(say => ({...word(say), neighborhoodId: id}));
      const textFor: TextFor = to => texts[to.language];
      return {subject: id, textFor};
    };

    const calmedAt = crowds.calmedAt(id);
    if (
      calmedAt !== null &&
      isQuietAlertDue(reading, calmedAt, now, area.gate)
    ) {
      // Measured from the change, so that one held back by the limit is not sent when it lapses.
      const limitFrom = calmedAt - QUIET_ALERT_INTERVAL;
      quiet.push({
        ...about(say => say.quiet(area, reading)),
        at: calmedAt,
        limitFrom,
      });
    }

    const soon = earlyWarningFor(reading, week, now, area.gate);
    if (soon) {
      warning.push({
        ...about(say => say.warning(area, reading, soon)),
        at: now - (now % HOUR),
        limitFrom: startOfSeoulDay(now),
      });
    }
  }

  const frames = inBoth(say => say.briefingFrame);
  const briefingFor: TextFor = ({language, starred}) => {
    const current = (starred ?? []).filter(id => lines.has(id));
    const {title, footnote} = frames[language];
    const list = current.map(id => lines.get(id)?.[language]).join('\n');
    return {
      title,
      body: list && footnote ? `${list}\n${footnote}` : list,
      neighborhoodId: current.length === 1 ? (current[0] ?? null) : null,
    };
  };
  const briefing = briefingTimesDue(now).map(({clock, at}) => ({
    subject: clock,
    at,
    limitFrom: at,
    textFor: briefingFor,
  }));

  return {occasions: {quiet, warning, briefing}, briefingFor};
}
