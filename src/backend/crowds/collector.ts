import pLimit from 'p-limit';
import {currentReadings, feedAge} from '../../core/freshness';
import {HOUR} from '../../core/seoulTime';
import type {Context} from '../context';
import {reasonOf} from '../errors';
import {fetchCrowd} from '../providers/crowdFeed';
import {
  appliesToEveryCall,
  ProviderFault,
  type Provider,
} from '../providers/request';
import type {FeedLog} from '../status/feedLog';
import type {LiveCrowds} from './liveCrowds';

/** The city's service has been seen to fail at four. */
const CALLS_AT_ONCE = 3;
const CALL_TIMEOUT_MS = 10_000;
const SHARE_OF_INTERVAL = 0.8;
const REFUSALS_IN_A_ROW = 10;
const LONGEST_PAUSE = HOUR;

const isRefusal = (error: unknown) =>
  error instanceof ProviderFault && error.kind === 'refused';

export function createCollector(
  {areas, settings, now, stopping}: Context,
  provider: Provider,
  crowds: LiveCrowds,
  feedLog: FeedLog,
) {
  const interval = settings.POLL_SECONDS * 1000;
  const budget = interval * SHARE_OF_INTERVAL;
  const timeoutMs = Math.min(CALL_TIMEOUT_MS, budget / 2);
  /** An area goes to the back when it is asked, so a cut-off sweep starves none. */
  const queue = new Set(areas.keys());
  let lastToAnswer: string | undefined;
  let stoppedSweeps = 0;
  let pausedUntil = 0;

  async function askEveryArea() {
    const sweep = new AbortController();
    const end = () => sweep.abort();
    const deadline = setTimeout(end, budget);
    stopping.addEventListener('abort', end);
    const call = {now, timeoutMs, signal: sweep.signal};
    const outcome: {read: number; fault?: string; stoppedBy?: string} = {
      read: 0,
    };
    let refusals = 0;

    /** A quota refuses every area; retired codes only refuse themselves. */
    async function refusesEveryone() {
      refusals = 0;
      if (!lastToAnswer) return true;
      return fetchCrowd(provider, lastToAnswer, call).then(
        () => false,
        isRefusal,
      );
    }

    async function askArea(id: string) {
      if (sweep.signal.aborted) {
        outcome.fault ??= 'the sweep ran out of time';
        return;
      }
      queue.delete(id);
      queue.add(id);
      try {
        const measurement = await fetchCrowd(provider, id, call);
        refusals = 0;
        if (!measurement) return;
        crowds.receive(measurement);
        lastToAnswer = id;
        outcome.read++;
      } catch (error) {
        outcome.fault ??= reasonOf(error);
        if (isRefusal(error)) refusals++;
        if (appliesToEveryCall(error)) {
          outcome.stoppedBy ??= reasonOf(error);
        } else if (refusals >= REFUSALS_IN_A_ROW && (await refusesEveryone())) {
          outcome.stoppedBy ??= `${REFUSALS_IN_A_ROW} refusals in a row, as when a quota is used up: ${reasonOf(error)}`;
        }
        if (outcome.stoppedBy) end();
      }
    }

    await pLimit(CALLS_AT_ONCE).map([...queue], askArea);
    clearTimeout(deadline);
    stopping.removeEventListener('abort', end);
    return outcome;
  }

  const isFrozen = () =>
    feedAge(currentReadings(crowds.rows(), now()))?.delayed;

  return async function sweep() {
    if (now() < pausedUntil) return;
    const startedAt = now();
    const {read, fault, stoppedBy} = await askEveryArea();
    await crowds.save();
    if (stopping.aborted) return;

    let error: string | undefined;
    if (stoppedBy) {
      const pause = Math.min(interval * 2 ** ++stoppedSweeps, LONGEST_PAUSE);
      pausedUntil = startedAt + pause;
      error = `Stopped and backing off: ${stoppedBy}.`;
    } else {
      stoppedSweeps = 0;
      if (read === 0) error = `No readings: ${fault ?? 'the city has none'}.`;
      else if (isFrozen())
        error = "The city's newest reading is over an hour old.";
      else if (fault) error = `Some areas were not read: ${fault}.`;
    }
    await feedLog.record('crowds', {updated: read > 0, error});
  };
}
