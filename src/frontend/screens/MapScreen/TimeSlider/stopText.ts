import {type IntlShape} from 'react-intl';
import type {Slot} from '../../../../core/seoulTime';
import {levelWord, usualText} from '../../../wording/crowdWords';
import {defineMessages} from '../../../wording/defineMessages';
import {sharedMessages} from '../../../wording/sharedMessages';
import {slotText} from '../../../wording/timeWords';
import type {Bars} from './bars';

const m = defineMessages({
  busyNow: {
    id: 'slider.busyNow',
    defaultMessage:
      '{count, plural, =0 {calm everywhere} one {# area busy} other {# areas busy}}',
  },
  usuallyBusy: {
    id: 'slider.usuallyBusy',
    defaultMessage: '{count, plural, =0 {usually calm} other {# usually busy}}',
  },
  usuallyBusySpoken: {
    id: 'slider.usuallyBusySpoken',
    defaultMessage:
      '{count, plural, =0 {usually calm} one {# area usually busy} other {# areas usually busy}}',
  },
});

function levelPart(
  intl: IntlShape,
  {live, week}: Bars,
  slot: Slot | null,
  length: 'short' | 'long',
): string {
  const bar = slot === null ? live : week[slot];
  if (!bar)
    return slot === null
      ? intl.formatMessage(sharedMessages.noReadings)
      : usualText(intl, undefined);
  if (bar.level)
    return (slot === null ? levelWord : usualText)(
      intl,
      bar.level,
    ).toLowerCase();
  const typical = length === 'short' ? m.usuallyBusy : m.usuallyBusySpoken;
  return intl.formatMessage(slot === null ? m.busyNow : typical, {
    count: bar.busyCount,
  });
}

/** "Fri 19:00 · usually busy"; the long form is for screen readers. */
export function stopText(
  intl: IntlShape,
  bars: Bars,
  slot: Slot | null,
  length: 'short' | 'long',
): string {
  const time =
    slot === null
      ? intl.formatMessage(sharedMessages.now)
      : slotText(intl, slot, length);
  return `${time}${length === 'short' ? ' · ' : ', '}${levelPart(intl, bars, slot, length)}`;
}
