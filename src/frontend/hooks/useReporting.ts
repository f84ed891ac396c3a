import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {Level} from '../../core/levels';
import {useServices} from '../contexts/ServicesContext';
import {defineMessages} from '../wording/defineMessages';
import {reportCountsOf} from '../services/resources';
import {reportActions, useReports, type Report} from '../stores/reports';
import {showToast} from '../stores/toast';

const m = defineMessages({
  sent: {id: 'report.sent', defaultMessage: 'Report sent. Thank you!'},
  queued: {
    id: 'report.queued',
    defaultMessage: 'Report saved. It will be sent when you’re back online.',
  },
  tooSoon: {
    id: 'report.tooSoon',
    defaultMessage: 'You can report a neighborhood once every 30 minutes.',
  },
  rejected: {
    id: 'report.rejected',
    defaultMessage: 'A report was too old or could not be accepted.',
  },
});

/** A slow server must not leave the tap unanswered. */
const PATIENCE = 2500;

const isQueued = (reports: Report[], id: string) =>
  reports.some(report => report.id === id && report.status === 'queued');

export function useSendReport() {
  const {sync, clock} = useServices();
  return async (neighborhoodId: string, level: Level) => {
    const id = reportActions.queue(neighborhoodId, level, clock());
    if (!id) return showToast(m.tooSoon);
    await Promise.race([
      sync(),
      new Promise(resolve => setTimeout(resolve, PATIENCE)),
    ]);
    if (isQueued(useReports.getState().reports, id)) showToast(m.queued);
  };
}

/** Tells of each report that leaves the queue, whenever that happens. */
export function useReportOutcomes() {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      useReports.subscribe(({reports}, before) => {
        for (const {id, status, tooSoon, neighborhoodId} of reports) {
          if (status === 'queued' || !isQueued(before.reports, id)) continue;
          showToast(tooSoon ? m.tooSoon : m[status]);
          void queryClient.invalidateQueries({
            queryKey: [reportCountsOf(neighborhoodId).path],
          });
        }
      }),
    [queryClient],
  );
}
