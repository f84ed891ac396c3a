import {AppState, Platform} from 'react-native';

const listeners = new Set();

// React Native's own stand-in never calls a listener.
AppState.currentState = 'active';
AppState.addEventListener.mockImplementation((type, listener) => {
  if (type === 'change') listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
});

export function setAppState(state) {
  AppState.currentState = state;
  listeners.forEach(listener => listener(state));
}

/** What a system's prompt does to the app under it. */
export async function leaveAndReturn() {
  setAppState(Platform.OS === 'android' ? 'background' : 'inactive');
  await new Promise(resolve => setTimeout(resolve, 50));
  setTimeout(() => setAppState('active'));
}
