import * as v from 'valibot';
import type {Level} from '../../core/levels';
import {REPORT_INTERVAL} from '../../core/reportRules';
import {seoulIso} from '../../core/seoulTime';
import {NewReportSchema} from '../../core/wire/device';
import {randomUUID} from '../platform/randomUuid';
import {createStoredState, listOf} from './createStoredState';

const ReportSchema = v.object({
  ...NewReportSchema.entries,
  status: v.picklist(['queued', 'sent', 'rejected']),
  /** Rejected under the 30-minute rule. */
  tooSoon: v.optional(v.boolean()),
  /** It arrived too late to count. */
  tooOld: v.optional(v.boolean()),
  /** It has left the queue, and the user has yet to hear how. */
  untold: v.optional(v.boolean()),
});
export type Report = v.InferOutput<typeof ReportSchema>;

export const useReports = createStoredState(
  {key: 'reports', migrations: []},
  {
    reports: listOf(ReportSchema),
  },
);

const limitsAt = (now: number, report: Report) =>
  report.status !== 'rejected' &&
  Math.abs(now - Date.parse(report.createdAt)) < REPORT_INTERVAL;

/** The 30-minute rule, which so holds offline too. */
export function mayReport(neighborhoodId: string, now: number): boolean {
  return !useReports
    .getState()
    .reports.some(
      report =>
        report.neighborhoodId === neighborhoodId && limitsAt(now, report),
    );
}

export function isQueued(id: string): boolean {
  return useReports
    .getState()
    .reports.some(report => report.id === id && report.status === 'queued');
}

function amend(id: string, changes: Partial<Report>) {
  useReports.note(({reports}) => ({
    reports: reports.map(report =>
      report.id === id ? {...report, ...changes} : report,
    ),
  }));
}

export const reportActions = {
  /** Gives the new report's id. */
  queue(neighborhoodId: string, level: Level, now: number): string {
    const id = randomUUID();
    useReports.setState(({reports}) => ({
      reports: [
        ...reports.filter(
          report =>
            report.status === 'queued' ||
            report.untold ||
            limitsAt(now, report),
        ),
        {id, neighborhoodId, level, createdAt: seoulIso(now), status: 'queued'},
      ],
    }));
    return id;
  },
  settle: (
    id: string,
    outcome: Pick<Report, 'status' | 'tooSoon' | 'tooOld'>,
  ) => amend(id, {...outcome, untold: true}),
  markTold: (id: string) => amend(id, {untold: false}),
  clear: () => useReports.setState({reports: []}),
};
