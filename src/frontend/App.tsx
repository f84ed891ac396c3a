import {ToastHost} from './components/ToastHost';
import {Surroundings} from './contexts/Surroundings';
import {useReportOutcomes} from './hooks/useReporting';
import {useServerSync} from './hooks/useServerSync';
import {useStarNames} from './hooks/useStarNames';
import {PageStack} from './navigation/PageStack';
import {appServices, type Services} from './services';
import {useHomeScreenUpdates} from './background/useHomeScreenUpdates';

export function App({services = appServices}: {services?: Services}) {
  return (
    <Surroundings services={services}>
      <PageStack />
      <ToastHost />
      <Upkeep />
    </Surroundings>
  );
}

/** The work that goes on whichever screen is open. */
function Upkeep() {
  useServerSync();
  useReportOutcomes();
  useStarNames();
  useHomeScreenUpdates();
  return null;
}
