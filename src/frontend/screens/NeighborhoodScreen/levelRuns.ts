import type {IntlShape} from 'react-intl';
import type {Level} from '../../../core/levels';
import {hourLabel, hourOf, type Slot} from '../../../core/seoulTime';
import type {TypicalWeek} from '../../../core/typical';
import {usualText} from '../../wording/crowdWords';

/** Consecutive hours of one level as phrases: "19:00–21:59 usually busy". */
export function levelRuns(
  intl: IntlShape,
  week: TypicalWeek,
  slots: readonly Slot[],
): string[] {
  const runs: {first: Slot; last: Slot; level: Level | undefined}[] = [];
  for (const slot of slots) {
    const level = week[slot]?.level;
    const run = runs.at(-1);
    if (run && run.level === level) run.last = slot;
    else runs.push({first: slot, last: slot, level});
  }
  return runs.map(
    ({first, last, level}) =>
      `${hourLabel(hourOf(first))}–${hourLabel(hourOf(last)).replace(':00', ':59')} ${usualText(intl, level).toLowerCase()}`,
  );
}
