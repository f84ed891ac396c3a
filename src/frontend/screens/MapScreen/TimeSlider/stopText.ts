import type {IntlShape} from 'react-intl';
import {hourLabel, hourOf} from '../../../../core/seoulTime';
import {defineMessages} from '../../../../core/wording/defineMessages';
import {levelWord} from '../../../../core/wording/levelWords';
import {slotText} from '../../../../core/wording/timeWords';
import type {City} from '../../../contexts/CityContext';
import {usualText} from '../../../wording/crowdWords';
import {sharedMessages} from '../../../wording/sharedMessages';
import {closedText, measuredText} from '../../../wording/typicalWords';
import type {Stop} from './useStops';

const m = defineMessages({
  busyAreas: {
    id: 'slider.busyAreas',
    defaultMessage:
      '{count, plural, =0 {no areas} one {# area} other {# areas}} busy or crowded',
    description: 'The whole city at one hour, in the slider’s narrow bubble',
  },
  usually: {
    id: 'slider.usually',
    defaultMessage: 'usually {areas}',
    description: 'For screen readers: "usually 20 areas busy or crowded"',
  },
  holidayHour: {
    id: 'slider.holidayHour',
    defaultMessage: 'Holiday {hour}',
    description: 'Stands for "Fri 19:00" on a public holiday',
  },
  failed: {
    id: 'slider.failed',
    defaultMessage: 'not loaded',
    description: 'In the bubble, when the levels could not be loaded',
  },
});

type Loads = Pick<City, 'readingsLoad' | 'weekLoad'>;

/** "Fri 19:00 · usually busy" for the bubble, and in full for screen readers. */
export type StopText = {short: string; long: string};

function missingText(intl: IntlShape, {slot}: Stop, loads: Loads): string {
  const {status} = slot === null ? loads.readingsLoad : loads.weekLoad;
  if (status === 'failed') return intl.formatMessage(m.failed);
  if (status === 'loading') return intl.formatMessage(sharedMessages.loading);
  return slot === null
    ? intl.formatMessage(sharedMessages.noReadings)
    : usualText(intl, undefined);
}

function levelText(intl: IntlShape, stop: Stop, loads: Loads): StopText {
  const {slot, bar} = stop;
  if (bar?.busyCount !== undefined) {
    const areas = intl.formatMessage(m.busyAreas, {count: bar.busyCount});
    const long = slot === null ? areas : intl.formatMessage(m.usually, {areas});
    return {short: areas, long};
  }
  const text = bar
    ? (slot === null ? levelWord : usualText)(intl, bar.level).toLowerCase()
    : missingText(intl, stop, loads);
  return {short: text, long: text};
}

export function stopText(intl: IntlShape, stop: Stop, loads: Loads): StopText {
  const {slot, bar, holiday} = stop;
  const level = levelText(intl, stop, loads);
  const timeText = (length: 'short' | 'long') =>
    slot === null
      ? intl.formatMessage(sharedMessages.now)
      : slotText(intl, slot, length);
  const measured = stop.measured && measuredText(intl, stop.measured.level);
  const closed = stop.closed && closedText(intl);

  const short = [
    holiday && slot !== null
      ? intl.formatMessage(m.holidayHour, {hour: hourLabel(hourOf(slot))})
      : timeText('short'),
    (bar || !measured) && level.short,
    measured || closed,
  ];
  const long = [
    timeText('long'),
    holiday && intl.formatMessage(sharedMessages.holiday),
    level.long,
    measured,
    closed,
  ];
  return {
    short: short.filter(Boolean).join(' · '),
    long: long.filter(Boolean).join(', '),
  };
}
