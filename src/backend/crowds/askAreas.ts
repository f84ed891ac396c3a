import pLimit from 'p-limit';
import type {Context} from '../context';
import {reasonOf} from '../errors';
import type {Measurement} from '../history/measurement';
import {fetchCrowd} from '../providers/crowdFeed';
import {
  appliesToEveryCall,
  ProviderFault,
  type Provider,
} from '../providers/request';

/** The city's service has been seen to fail at four. */
const CALLS_AT_ONCE = 3;
const CALL_TIMEOUT_MS = 10_000;
const SHARE_OF_INTERVAL = 0.8;
const REFUSALS_IN_A_ROW = 10;

export type Answers = {
  measurements: Measurement[];
  /** The cause for each area that could not be read. */
  faults: string[];
  stoppedBy?: {kind: 'key' | 'refusals'; reason: string};
};

const isRefusal = (error: unknown) =>
  error instanceof ProviderFault && error.kind === 'refused';

/** Asks the city about every area, within one interval. */
export function createAreaAsker(
  {areas, settings, now, stopping}: Context,
  provider: Provider,
) {
  const budget = settings.POLL_SECONDS * 1000 * SHARE_OF_INTERVAL;
  const timeoutMs = Math.min(CALL_TIMEOUT_MS, budget / 2);
  /** An area goes to the back when it is asked, so a cut-off sweep starves none. */
  const queue = new Set(areas.keys());
  const everAnswered = new Set<string>();
  let lastToAnswer: string | undefined;

  /** While the city is refusing, one area is asked first, and the rest only if it answers. */
  return async function askAreas(isRefusing: boolean): Promise<Answers> {
    const sweep = new AbortController();
    const end = () => sweep.abort();
    const deadline = setTimeout(end, budget);
    stopping.addEventListener('abort', end);
    const call = {now, timeoutMs, signal: sweep.signal};
    const answers: Answers = {measurements: [], faults: []};
    let refusals = 0;

    function stop(error: unknown) {
      const kind = appliesToEveryCall(error) ? 'key' : 'refusals';
      answers.stoppedBy ??= {kind, reason: reasonOf(error)};
      end();
    }

    /** A quota refuses every area; retired codes only refuse themselves. */
    async function refusesEveryone() {
      refusals = 0;
      if (!lastToAnswer) return true;
      return fetchCrowd(provider, lastToAnswer, call).then(
        () => false,
        isRefusal,
      );
    }

    async function askArea(id: string, isProbe = false) {
      if (sweep.signal.aborted) {
        answers.faults.push('the sweep ran out of time');
        return;
      }
      queue.delete(id);
      queue.add(id);
      try {
        const measurement = await fetchCrowd(provider, id, call);
        refusals = 0;
        if (!measurement) return;
        answers.measurements.push(measurement);
        everAnswered.add((lastToAnswer = id));
      } catch (error) {
        answers.faults.push(reasonOf(error));
        if (appliesToEveryCall(error)) return stop(error);
        if (!isRefusal(error)) return;
        if (isProbe) return stop(error);
        if (++refusals >= REFUSALS_IN_A_ROW && (await refusesEveryone())) {
          stop(error);
        }
      }
    }

    const ids = [...queue];
    const probe =
      isRefusing && (ids.find(id => everAnswered.has(id)) ?? ids[0]);
    if (probe) await askArea(probe, true);
    await pLimit(CALLS_AT_ONCE).map(
      ids.filter(id => id !== probe),
      id => askArea(id),
    );
    clearTimeout(deadline);
    stopping.removeEventListener('abort', end);
    return answers;
  };
}
