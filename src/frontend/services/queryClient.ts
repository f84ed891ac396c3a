import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {SERVER_URL} from '../lib/serverUrl';

// By default netinfo probes a Google host. Our own requests say what is reachable.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/status`,
  reachabilityShouldRun: () => false,
});

onlineManager.setEventListener(setOnline =>
  NetInfo.addEventListener(({isConnected}) => setOnline(isConnected !== false)),
);

focusManager.setEventListener(setFocused => {
  const subscription = AppState.addEventListener('change', state =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A request is always tried, as reachability can be unknown or wrong.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
      },
    },
  });
}
