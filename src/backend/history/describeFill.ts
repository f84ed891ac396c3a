import {HOURS_IN_WEEK} from '../../core/seoulTime';
import {MIN_SAMPLES} from '../../core/typical';
import type {Context} from '../context';
import {spelled} from '../log';
import {createTypicalValues} from './typicalValues';

/** How many typical hours the history fills, and why the rest are not filled. */
export async function describeFill(context: Pick<Context, 'db' | 'now'>) {
  const typical = createTypicalValues(context);
  await typical.refresh();
  const ids = [...typical.areaIds()];
  if (ids.length === 0) {
    return 'No typical hour is filled, as only readings from before today count.';
  }

  const all = ids.length * HOURS_IN_WEEK;
  const sampled = ids.flatMap(typical.patternsOf);
  const filled = sampled.filter(row => row.level).length;
  const thin = sampled.length - filled;
  const empty = all - sampled.length;
  return [
    `Typical hours filled: ${spelled(filled)} of ${spelled(all)} (${HOURS_IN_WEEK} for each area in the history).`,
    thin > 0 &&
      `  ${spelled(thin)} have fewer than the ${MIN_SAMPLES} readings that a weekday and hour needs. Import more weeks, or readings closer together.`,
    empty > 0 && `  ${spelled(empty)} have no reading from before today.`,
  ]
    .filter(Boolean)
    .join('\n');
}
