// Older Safari has no Permissions API, an iOS web view's rejects, and iOS answers
// "prompt" although location works. There, the last attempt's outcome stands for it.
import {createMMKV} from 'react-native-mmkv';
import {logFailure} from './failureLog';
import {POSITION_KEEPS_FOR, type Locator} from './locator.types';
import type {Permission} from './permission';

const GIVE_UP_AFTER = 20_000;
const ALLOWED_KEY = 'locationAllowed';
const storage = createMMKV({id: 'browser'});

let allowedOnThisVisit: boolean | undefined;

function noteOutcome(allowed: boolean) {
  allowedOnThisVisit = allowed;
  try {
    storage.set(ALLOWED_KEY, allowed);
  } catch (error) {
    logFailure('Noting the location permission', error);
  }
}

function lastOutcome(): boolean | undefined {
  try {
    return allowedOnThisVisit ?? storage.getBoolean(ALLOWED_KEY);
  } catch {
    return undefined;
  }
}

async function reportedState(): Promise<PermissionState> {
  try {
    return (await navigator.permissions.query({name: 'geolocation'})).state;
  } catch {
    return 'prompt';
  }
}

async function permission(): Promise<Permission> {
  if (!navigator.geolocation) return 'denied';
  const state = await reportedState();
  if (state !== 'prompt') return state;
  const allowed = lastOutcome();
  if (allowed === undefined) return 'undetermined';
  return allowed ? 'granted' : 'denied';
}

const position: Locator['position'] = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({coords}) => {
        noteOutcome(true);
        resolve({lat: coords.latitude, lng: coords.longitude});
      },
      ({code, message, PERMISSION_DENIED}) => {
        noteOutcome(code !== PERMISSION_DENIED);
        reject(new Error(message));
      },
      {maximumAge: POSITION_KEEPS_FOR, timeout: GIVE_UP_AFTER},
    ),
  );

export const locator: Locator = {
  permission,

  async requestPermission() {
    // Trying is the only way to ask, and to learn that a refusal has been lifted.
    if ((await permission()) !== 'granted') await position().catch(() => {});
    return permission();
  },

  position,
};
