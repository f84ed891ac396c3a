import {ToastHost} from './components/ToastHost';
import {AppProviders} from './contexts/AppProviders';
import {useReportOutcomes} from './hooks/useReporting';
import {useServerSync} from './hooks/useServerSync';
import {AppNavigator} from './navigation/AppNavigator';
import {appServices, type Services} from './services';
import {useHomeScreenUpdates} from './background/useHomeScreenUpdates';

export function App({services = appServices}: {services?: Services}) {
  return (
    <AppProviders services={services}>
      <AppNavigator />
      <ToastHost />
      <Upkeep />
    </AppProviders>
  );
}

/** The work that goes on whichever screen is open. */
function Upkeep() {
  useServerSync();
  useReportOutcomes();
  useHomeScreenUpdates();
  return null;
}
