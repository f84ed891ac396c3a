import {Platform} from 'react-native';
import {createMMKV} from 'react-native-mmkv';
import * as v from 'valibot';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

const storage = createMMKV({id: 'user'});

/** Raise it, with a `migrate`, when a stored shape changes: see docs/architecture.md. */
const FORMAT_VERSION = 1;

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
  name: string,
  fields: Fields,
) {
  const schema = v.object(fields);
  const salvage = (stored: unknown) => v.parse(schema, {...(stored as object)});
  const store = create(
    persist(() => salvage({}), {
      name,
      version: FORMAT_VERSION,
      migrate: salvage,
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
