import {hourLabel, hourOf, type Slot} from '../../../core/seoulTime';

/** Consecutive hours that read alike, as phrases: "19:00–21:59 usually busy". */
export function levelRuns(
  hours: readonly {slot: Slot; text: string}[],
): string[] {
  const runs: {first: Slot; last: Slot; text: string}[] = [];
  for (const {slot, text} of hours) {
    const run = runs.at(-1);
    if (run?.text === text) run.last = slot;
    else runs.push({first: slot, last: slot, text});
  }
  return runs.map(
    ({first, last, text}) =>
      `${hourLabel(hourOf(first))}–${hourLabel(hourOf(last)).replace(':00', ':59')} ${text.toLowerCase()}`,
  );
}
