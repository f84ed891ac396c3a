import {Platform} from 'react-native';
import {createMMKV} from 'react-native-mmkv';
import * as v from 'valibot';
import {create} from 'zustand';
import {defineMessages} from '../../core/wording/defineMessages';
import {logFailure} from '../platform/failureLog';
import {showToast} from './toast';

const m = defineMessages({
  unsaved: {
    id: 'storage.unsaved',
    defaultMessage: 'That couldn’t be saved. Free some storage and try again.',
    description: 'The device’s storage refused a change that the user made',
  },
});

const storage = createMMKV({id: 'user'});

type Stored = Record<string, unknown>;

const EntrySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({state: v.looseObject({}), version: v.fallback(v.number(), 1)}),
);

/** Some web views have no storage at all, and the map must still draw. */
function read(key: string) {
  try {
    return storage.getString(key);
  } catch (error) {
    logFailure(`Reading ${key}`, error);
  }
}

/** Where a store is kept, and how its earlier shapes are brought up to date. */
export type StoredFormat = {
  key: string;
  /** The first turns version 1 into 2, and so on. Only ever add to them: see docs/architecture.md. */
  migrations: ((stored: Stored) => Stored)[];
};

/** A list that loses only its damaged items. */
export function listOf<T>(item: v.GenericSchema<T>) {
  return v.fallback(
    v.pipe(
      v.array(v.unknown()),
      v.transform(items => items.filter(each => v.is(item, each))),
    ),
    [],
  );
}

/** Each field has a fallback, which is both its first value and its repair. */
export function createStoredState<Fields extends v.ObjectEntries>(
  {key, migrations}: StoredFormat,
  fields: Fields,
) {
  const schema = v.object(fields);
  type State = v.InferOutput<typeof schema>;
  type Change = Partial<State> | ((state: State) => Partial<State>);

  const store = create<State>(() => v.parse(schema, {}));
  const {getState, setState: show} = store;

  function load() {
    const entry = v.safeParse(EntrySchema, read(key));
    if (!entry.success) return;
    const {state, version} = entry.output;
    const upgraded = migrations
      .slice(Math.max(0, version - 1))
      .reduce<Stored>((older, upgrade) => upgrade(older), state);
    show(v.parse(schema, {...getState(), ...upgraded}));
  }

  const write = (state: State) =>
    storage.set(key, JSON.stringify({state, version: migrations.length + 1}));

  const after = (change: Change): State => ({
    ...getState(),
    ...(typeof change === 'function' ? change(getState()) : change),
  });

  load();
  // A browser tab that missed another's change would write over it.
  if (Platform.OS === 'web') {
    window.addEventListener(
      'storage',
      event => event.key?.endsWith(key) && load(),
    );
  }

  return Object.assign(store, {
    /** Throws if the change cannot be stored, and then nothing has changed. */
    setState(change: Change) {
      const state = after(change);
      write(state);
      show(state);
    },
    /** For the app's own bookkeeping, which must hold even while storage is full. */
    note(change: Change) {
      const state = after(change);
      try {
        write(state);
      } catch (error) {
        logFailure(`Saving ${key}`, error);
      }
      show(state);
    },
  });
}

/** Makes a change that the user asked for. If it cannot be stored, says so and gives false. */
export function orTellUnsaved(change: () => void): boolean {
  try {
    change();
    return true;
  } catch (error) {
    logFailure('Saving', error);
    showToast(m.unsaved);
    return false;
  }
}
