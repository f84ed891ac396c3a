import {Platform} from 'react-native';
import {createMMKV} from 'react-native-mmkv';
import * as v from 'valibot';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

const storage = createMMKV({id: 'user'});

type Stored = Record<string, unknown>;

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
  {key: name, migrations}: StoredFormat,
  fields: Fields,
) {
  const schema = v.object(fields);
  const salvage = (stored: unknown) => v.parse(schema, {...(stored as object)});
  const store = create(
    persist(() => salvage({}), {
      name,
      version: migrations.length + 1,
      migrate: (stored, version) =>
        salvage(
          migrations
            .slice(Math.max(0, version - 1))
            .reduce((state, upgrade) => upgrade(state), stored as Stored),
        ),
      merge: (stored, first) => salvage({...first, ...(stored as object)}),
      storage: createJSONStorage(() => ({
        getItem: key => storage.getString(key) ?? null,
        setItem: (key, value) => storage.set(key, value),
        removeItem: key => void storage.remove(key),
      })),
    }),
  );

  // A browser tab that missed another's change would write over it.
  if (Platform.OS === 'web') {
    window.addEventListener(
      'storage',
      ({key}) => key?.endsWith(name) && store.persist.rehydrate(),
    );
  }
  return store;
}
