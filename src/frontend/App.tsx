import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useHomeScreenUpdates} from './background/useHomeScreenUpdates';
import {TapShield} from './components/TapShield';
import {ToastHost} from './components/ToastHost';
import {UnsharedTextSheet} from './components/UnsharedTextSheet';
import {Surroundings} from './contexts/Surroundings';
import {useDeletionOutcome} from './hooks/useDeletion';
import {useReportOutcomes} from './hooks/useReporting';
import {useServerSync} from './hooks/useServerSync';
import {useStarNames} from './hooks/useStarNames';
import {PageStack} from './navigation/PageStack';
import {appServices, type Services} from './services';

export function App({services = appServices}: {services?: Services}) {
  return (
    <Surroundings services={services}>
      <TapShield>
        <BottomSheetModalProvider>
          <PageStack />
          <UnsharedTextSheet />
          <ToastHost />
          <Upkeep />
        </BottomSheetModalProvider>
      </TapShield>
    </Surroundings>
  );
}

/** The work that goes on whichever screen is open. */
function Upkeep() {
  useServerSync();
  useReportOutcomes();
  useDeletionOutcome();
  useStarNames();
  useHomeScreenUpdates();
  return null;
}
