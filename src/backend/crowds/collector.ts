import {currentReadings, feedAge} from '../../core/freshness';
import {HOUR} from '../../core/seoulTime';
import {groupBy} from '../collections';
import type {Context} from '../context';
import type {Recorder} from '../history/recorder';
import type {Provider} from '../providers/request';
import type {FeedLog} from '../status/feedLog';
import {createAreaAsker, type Answers} from './askAreas';
import type {LiveCrowds} from './liveCrowds';

const LONGEST_PAUSE = HOUR;
const CAUSES_SHOWN = 3;

/** Why areas went unread, with counts. A few without a measurement are no fault. */
function causesOf({measurements, faults}: Answers, areaCount: number) {
  const counts = [...groupBy(faults, cause => cause)].map(([cause, all]) => ({
    cause,
    count: all.length,
  }));
  const unmeasured = areaCount - measurements.length - faults.length;
  if (unmeasured > areaCount / 2) {
    counts.push({cause: 'the city has no measurement', count: unmeasured});
  }
  return counts
    .sort((a, b) => b.count - a.count)
    .slice(0, CAUSES_SHOWN)
    .map(({cause, count}) => `${cause} (${count} of ${areaCount} areas)`)
    .join('; ');
}

export function createCollector(
  context: Context,
  provider: Provider,
  held: {crowds: LiveCrowds; recorder: Recorder; feedLog: FeedLog},
) {
  const {areas, settings, now, stopping} = context;
  const {crowds, recorder, feedLog} = held;
  const askAreas = createAreaAsker(context, provider);
  const longestPause = Math.floor(LONGEST_PAUSE / 1000 / settings.POLL_SECONDS);
  let isRefusing = false;
  let badKeySweeps = 0;
  /** A pause is counted in the scheduler's turns, which no change of the clock can move. */
  let turnsToSkip = 0;

  function errorOf(answers: Answers) {
    const {stoppedBy, measurements} = answers;
    if (stoppedBy?.kind === 'key') {
      return `Stopped and backing off: ${stoppedBy.reason}.`;
    }
    if (stoppedBy) {
      return `Stopped and backing off to one call an interval, as every area is refused, which a used-up quota does too: ${stoppedBy.reason}.`;
    }
    const causes = causesOf(answers, areas.size);
    if (measurements.length === 0) return `No readings: ${causes}.`;
    const isFrozen = feedAge(currentReadings(crowds.rows(), now()))?.delayed;
    if (causes) return `Some areas were not read: ${causes}.`;
    if (isFrozen) return "Most of the city's readings are over an hour old.";
  }

  return async function sweep() {
    if (turnsToSkip-- > 0) return;
    const answers = await askAreas(isRefusing);
    const {measurements, stoppedBy} = answers;
    await recorder.keep(measurements);
    // A sweep that a stop has cut short counts for the history alone.
    if (stopping.aborted) return;
    crowds.publish(measurements);

    isRefusing = stoppedBy !== undefined;
    badKeySweeps = stoppedBy?.kind === 'key' ? badKeySweeps + 1 : 0;
    turnsToSkip = Math.min(2 ** badKeySweeps, longestPause) - 1;
    feedLog.record('crowds', {
      updated: measurements.length > 0,
      error: errorOf(answers),
    });
  };
}
