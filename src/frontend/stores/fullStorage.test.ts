import {disk} from 'react-native-mmkv';
import * as v from 'valibot';
import {COURSE} from '../../../e2e/support/storedData';
import {courseActions, useCourses} from './courses';
import {createStoredState, orTellUnsaved} from './createStoredState';
import {deviceActions, storedDeviceId, useDevice} from './device';
import {reportActions, useReports} from './reports';
import {settingsActions, useSettings} from './settings';
import {starActions, useStars} from './stars';
import {clearToasts, useToasts} from './toast';

jest.mock('react-native-mmkv', () => {
  const disk = {isFull: false};
  return {
    disk,
    createMMKV: () => ({
      getString() {
        if (disk.isMissing) throw new Error('No storage');
      },
      set() {
        if (disk.isFull) throw new Error('No space left');
      },
    }),
  };
});

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  disk.isFull = true;
  clearToasts();
});

test.each([
  ['a star', useStars, () => starActions.add('POI001', 0)],
  ['a setting', useSettings, () => settingsActions.change({theme: 'dark'})],
  ['a course', useCourses, () => courseActions.save(COURSE)],
  ['a report', useReports, () => reportActions.queue('POI001', 'busy', 0)],
  ['a new id', useDevice, deviceActions.startAfresh],
])(
  '%s that cannot be saved changes nothing, and the user is told',
  (_, store, change) => {
    const before = store.getState();
    orTellUnsaved(change);
    expect(store.getState()).toBe(before);
    expect(useToasts.getState().toasts).toMatchObject([
      {message: {id: 'storage.unsaved'}},
    ]);
  },
);

test('bookkeeping holds in memory, without a word, so nothing is asked or shown twice', () => {
  settingsActions.note({askedForLocation: true});
  deviceActions.markShown('m1');
  expect(useSettings.getState().askedForLocation).toBe(true);
  expect(useDevice.getState().shownMessageIds).toEqual(['m1']);
  expect(useToasts.getState().toasts).toEqual([]);
});

test('an id is given out for sending only once it is stored', () => {
  expect(storedDeviceId).toThrow('No space left');
  disk.isFull = false;
  expect(storedDeviceId()).toBe(useDevice.getState().id);
});

test('with no storage at all, a store opens with its first values', () => {
  disk.isMissing = true;
  const store = createStoredState(
    {key: 'any', migrations: []},
    {count: v.fallback(v.number(), 3)},
  );
  expect(store.getState()).toEqual({count: 3});
});
