import {
  briefingTimesDue,
  earlyWarningFor,
  isQuietAlertDue,
  QUIET_ALERT_INTERVAL,
  quietestHourLeft,
} from '../../core/alertRules';
import {currentReadings} from '../../core/freshness';
import {hourOf, startOfSeoulDay} from '../../core/seoulTime';
import type {Language, PushMessage} from '../../core/wire/device';
import type {Context} from '../context';
import type {LiveCrowds} from '../crowds/liveCrowds';
import type {TypicalValues} from '../history/typicalValues';
import type {Occasion, Recipient} from './recipients';
import {wordingFor, type Wording} from './wording';

type Text = Pick<PushMessage, 'title' | 'body' | 'neighborhoodId'>;
export type WordedOccasion = Occasion & {textFor: (to: Recipient) => Text};

export type CityState = Pick<Context, 'areas' | 'settings'> & {
  crowds: LiveCrowds;
  typical: TypicalValues;
};

/** What there is to tell at this moment, whoever may want it. */
export function occasionsAt(
  {areas, settings, crowds, typical}: CityState,
  now: number,
): Record<PushMessage['kind'], WordedOccasion[]> {
  const readings = currentReadings(crowds.rows(), now);
  const inBoth = <Value>(
    say: (wording: Wording) => Value,
  ): Record<Language, Value> => ({
    en: say(wordingFor('en', settings.source, now)),
    ko: say(wordingFor('ko', settings.source, now)),
  });

  const quiet: WordedOccasion[] = [];
  const warning: WordedOccasion[] = [];
  const lines = new Map<string, Record<Language, string>>();

  for (const [id, area] of areas) {
    const reading = readings.get(id);
    const week = typical.weekOf(id);
    const quietest = quietestHourLeft(week, now);
    lines.set(
      id,
      inBoth(say => say.briefingLine(area, reading, quietest)),
    );
    if (!reading) continue;

    const about = (word: (say: Wording) => Omit<Text, 'neighborhoodId'>) => {
      const texts = inBoth(say => ({...word(say), neighborhoodId: id}));
      return {subject: id, textFor: (to: Recipient) => texts[to.language]};
    };

    const calmedAt = crowds.calmedAt(id);
    if (calmedAt !== null && isQuietAlertDue(reading, calmedAt, now)) {
      // Measured from the change, so that one held back by the limit is not sent when it lapses.
      const limitFrom = calmedAt - QUIET_ALERT_INTERVAL;
      quiet.push({
        ...about(say => say.quiet(area, reading)),
        at: calmedAt,
        limitFrom,
      });
    }

    const soon = earlyWarningFor(reading, week, now);
    if (soon) {
      const today = startOfSeoulDay(now);
      const hour = hourOf(soon.slot);
      warning.push({
        ...about(say => say.warning(area, reading.level, soon.level, hour)),
        at: today,
        limitFrom: today,
      });
    }
  }

  const titles = inBoth(say => say.briefingTitle);
  function briefingFor({language, starred}: Recipient): Text {
    const current = (starred ?? []).filter(id => lines.has(id));
    return {
      title: titles[language],
      body: current.map(id => lines.get(id)?.[language]).join('\n'),
      neighborhoodId: current.length === 1 ? (current[0] ?? null) : null,
    };
  }
  const briefing = briefingTimesDue(now).map(({clock, at}) => ({
    subject: clock,
    at,
    limitFrom: at - 1,
    textFor: briefingFor,
  }));

  return {quiet, warning, briefing};
}
