import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {useCity} from '../contexts/CityContext';
import {useServices} from '../contexts/ServicesContext';
import {useSnapshots} from '../hooks/api/crowds';
import {logFailureOf} from '../platform/failureLog';
import {useStars} from '../stores/stars';
import {drawWidgets} from './drawWidgets';
import {scheduleBackgroundTask} from './tasks';

/** Keeps the widgets in step with the open app, and asks the system to carry on once it is closed. */
export function useHomeScreenUpdates() {
  const intl = useIntl();
  const {clock} = useServices();
  const {areas, source} = useCity();
  const snapshots = useSnapshots().data;
  const stars = useStars(state => state.stars);

  // The app works without either, as it must where the user has restricted them.
  useEffect(
    () =>
      void scheduleBackgroundTask().catch(
        logFailureOf('Scheduling the background task'),
      ),
    [],
  );
  useEffect(() => {
    drawWidgets(
      {intl, stars, neighborhoods: areas, snapshots: snapshots ?? [], source},
      clock(),
    ).catch(logFailureOf('Drawing the widgets'));
  }, [intl, stars, areas, snapshots, source, clock]);
}
