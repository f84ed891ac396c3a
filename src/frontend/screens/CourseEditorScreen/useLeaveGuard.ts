import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Platform} from 'react-native';

type Options = {
  changed: boolean;
  /** While set, going back does this instead. */ closeOverlay:
    (() => void) | null;
};

/** Asks before unsaved changes are left behind. */
export function useLeaveGuard({changed, closeOverlay}: Options) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const [finished, setFinished] = useState(false);

  usePreventRemove(
    !finished && (changed || closeOverlay !== null),
    ({data}) => {
      if (closeOverlay) closeOverlay();
      else setHeld(data.action);
    },
  );

  useEffect(() => {
    if (Platform.OS !== 'web' || !changed) return;
    const askFirst = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [changed]);

  // Leaves a render later, once the guard is down.
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    discard: () => held && navigation.dispatch(held),
    finish: () => setFinished(true),
  };
}
