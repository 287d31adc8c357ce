import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A change to a stored shape raises this number and adds a tested `migrate` step. */
const FORMAT_VERSION = 1;

/** Creates a store that AsyncStorage backs. It is empty until `store.persist.rehydrate()`. */
export function createStoredStore(name, initialState) {
  return create(
    persist(() => initialState, {
      name: `seinpan.${name}`,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (storedState) => ({ ...initialState, ...storedState }),
      skipHydration: true,
    }),
  );
}
