import * as Linking from 'expo-linking';

export function openSystemSettings() {
  void Linking.openSettings();
}
