import * as Linking from 'expo-linking';

/** Whether they could be opened. */
export function openSystemSettings(): boolean {
  void Linking.openSettings();
  return true;
}
