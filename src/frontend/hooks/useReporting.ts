import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import type {Level} from '../../core/levels';
import {defineMessages} from '../../core/wording/defineMessages';
import {useCity} from '../contexts/CityContext';
import {useServices} from '../contexts/ServicesContext';
import type {Area} from '../lib/area';
import {reportCountsOf} from '../services/resources';
import {orTellUnsaved} from '../stores/createStoredState';
import {
  mayReport,
  reportActions,
  useReports,
  type Report,
} from '../stores/reports';
import {useSyncTrouble} from '../stores/syncTrouble';
import {showToast} from '../stores/toast';
import {shortNameOf} from '../wording/placeNames';
import {starMessages} from '../wording/starWords';
import {useIsInFront} from './useIsInFront';

const m = defineMessages({
  sent: {
    id: 'report.sent',
    defaultMessage: '{name}: Report sent. Thank you!',
    description: 'A toast. {name} is the place that the user reported.',
  },
  offline: {
    id: 'report.queued',
    defaultMessage:
      '{name}: Report saved. It will be sent when you’re back online.',
  },
  notTakenYet: {
    id: 'report.notTakenYet',
    defaultMessage:
      '{name}: Report saved. The server hasn’t taken it yet, so we’ll keep trying.',
    description: 'The phone is online, but the server is slow or failing',
  },
  tooSoon: {
    id: 'report.tooSoon',
    defaultMessage:
      '{name}: Not sent. You can report a place once every 30 minutes.',
  },
  tooOld: {
    id: 'report.tooOld',
    defaultMessage:
      '{name}: Your report was over an hour old when it arrived, too old to count.',
  },
  rejected: {
    id: 'report.rejected',
    defaultMessage: '{name}: Your report could not be accepted.',
  },
});

/** A slow server must not leave the tap unanswered. */
const PATIENCE = 2500;

export function useSendReport() {
  const intl = useIntl();
  const {sync, clock} = useServices();
  return async (area: Area, level: Level) => {
    const values = {name: shortNameOf(intl, area)};
    if (!mayReport(area.id, clock())) return showToast(m.tooSoon, values);
    if (!orTellUnsaved(() => reportActions.queue(area.id, level, clock())))
      return;
    await Promise.race([
      sync(),
      new Promise(resolve => setTimeout(resolve, PATIENCE)),
    ]);
    const {reports} = useReports.getState();
    const own = reports.filter(each => each.neighborhoodId === area.id).at(-1);
    if (own?.status !== 'queued') return;
    const isOffline = useSyncTrouble.getState().reports === 'offline';
    showToast(isOffline ? m.offline : m.notTakenYet, values);
  };
}

function outcomeOf({status, tooSoon, tooOld}: Report) {
  if (tooOld) return m.tooOld;
  if (tooSoon) return m.tooSoon;
  return status === 'sent' ? m.sent : m.rejected;
}

/** Tells of each report that has left the queue, also while the app was closed. */
export function useReportOutcomes() {
  const intl = useIntl();
  const queryClient = useQueryClient();
  const {areasById} = useCity();
  const isInFront = useIsInFront();
  const report = useReports(({reports}) => reports.find(each => each.untold));

  useEffect(() => {
    if (!report || !isInFront || areasById.size === 0) return;
    const area = areasById.get(report.neighborhoodId);
    showToast(outcomeOf(report), {
      name: area
        ? shortNameOf(intl, area)
        : intl.formatMessage(starMessages.unlisted),
    });
    reportActions.markTold(report.id);
    void queryClient.invalidateQueries({
      queryKey: [reportCountsOf(report.neighborhoodId).path],
    });
  }, [report, isInFront, areasById, intl, queryClient]);
}
