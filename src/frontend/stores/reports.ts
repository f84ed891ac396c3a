import {randomUUID} from '../platform/randomUuid';
import * as v from 'valibot';
import type {Level} from '../../core/levels';
import {REPORT_INTERVAL} from '../../core/reportRules';
import {seoulIso} from '../../core/seoulTime';
import {NewReportSchema} from '../../core/wire/device';
import {createStoredState, listOf} from './createStoredState';

const ReportSchema = v.object({
  ...NewReportSchema.entries,
  status: v.picklist(['queued', 'sent', 'rejected']),
  /** Rejected under the 30-minute rule. */
  tooSoon: v.optional(v.boolean()),
});
export type Report = v.InferOutput<typeof ReportSchema>;

export const useReports = createStoredState(
  {key: 'reports', migrations: []},
  {
    reports: listOf(ReportSchema),
  },
);

export const reportActions = {
  /** The new report's id, or null under the 30-minute rule, which so holds offline too. */
  queue(neighborhoodId: string, level: Level, now: number): string | null {
    const isRecent = (report: Report) =>
      report.status !== 'rejected' &&
      Math.abs(now - Date.parse(report.createdAt)) < REPORT_INTERVAL;
    const {reports} = useReports.getState();
    if (
      reports.some(
        report => isRecent(report) && report.neighborhoodId === neighborhoodId,
      )
    )
      return null;

    const id = randomUUID();
    useReports.setState({
      reports: [
        ...reports.filter(
          report => report.status === 'queued' || isRecent(report),
        ),
        {id, neighborhoodId, level, createdAt: seoulIso(now), status: 'queued'},
      ],
    });
    return id;
  },
  settle: (id: string, status: 'sent' | 'rejected', tooSoon = false) =>
    useReports.note(({reports}) => ({
      reports: reports.map(report =>
        report.id === id ? {...report, status, tooSoon} : report,
      ),
    })),
  clear: () => useReports.setState({reports: []}),
};
