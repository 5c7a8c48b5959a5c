import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type RECENT_KEY_PREFIX, useSessionStore } from './session';

interface RecentStore<Item> {
  /** Newest first. */
  useItems(): Item[];
  addItem(item: Item): void;
}

/** A short list of the user's latest choices. It survives a restart and is emptied whenever there is no session. */
export function createRecentStore<Item>(
  name: `${typeof RECENT_KEY_PREFIX}${string}`,
  maxCount: number,
  getKey: (item: Item) => string,
): RecentStore<Item> {
  const useStore = create<{ items: Item[] }>()(
    persist((): { items: Item[] } => ({ items: [] }), {
      name,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
  useSessionStore.subscribe(({ session }) => {
    if (!session) useStore.setState({ items: [] });
  });
  return {
    useItems: () => useStore((state) => state.items),
    addItem(item) {
      const otherItems = useStore.getState().items.filter((other) => getKey(other) !== getKey(item));
      useStore.setState({ items: [item, ...otherItems].slice(0, maxCount) });
    },
  };
}
