import {hourOf, weekdayOf, type Slot} from './seoulTime';
import type {Gate} from './wire/areas';

/** We state no opening hours: these are only the hours that all such places share. */
export const GATE_HOURS = {from: 9, until: 17};

export function mayBeClosed(gate: Gate | null, slot: Slot): boolean {
  if (!gate) return false;
  const hour = hourOf(slot);
  return (
    hour < GATE_HOURS.from ||
    hour >= GATE_HOURS.until ||
    gate.closedWeekdays.includes(weekdayOf(slot))
  );
}
