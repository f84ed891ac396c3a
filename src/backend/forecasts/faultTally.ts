import {appliesToEveryCall} from '../providers/request';

const FAULTS_IN_A_ROW = 3;

/** One service's faults in one round of regions, and whether to stop calling it. */
export function createFaultTally() {
  const byRegion = new Map<string, unknown>();
  let latest: unknown[] = [];
  return {
    byRegion,
    answered: () => void (latest = []),
    failed(regionCode: string, fault: unknown) {
      byRegion.set(regionCode, fault);
      latest.push(fault);
    },
    givenUp: () =>
      latest.length >= FAULTS_IN_A_ROW || latest.some(appliesToEveryCall),
  };
}
