import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Storage } from "redux-persist";

async function listRowKeys(key: string): Promise<string[]> {
  const allKeys = await AsyncStorage.getAllKeys();
  return allKeys.filter((rowKey) => rowKey.startsWith(`${key}/`));
}

/**
 * A redux-persist storage with one AsyncStorage row per slice, at `<key>/<slice>`. Android cannot
 * read a row above about 2 MB, so with a single row an oversized cache would discard the outbox too.
 */
export const sliceStorage: Storage = {
  async getItem(key: string) {
    const slices: Record<string, string | null> = {};
    for (const rowKey of await listRowKeys(key)) {
      try {
        slices[rowKey.slice(key.length + 1)] = await AsyncStorage.getItem(rowKey);
      } catch (error) {
        console.warn(`AsyncStorage row ${rowKey} is unreadable; its slice starts empty.`, error);
      }
    }
    return JSON.stringify(slices);
  },

  setItem(key: string, serializedState: string) {
    const slices: Record<string, string> = JSON.parse(serializedState);
    return AsyncStorage.multiSet(
      Object.entries(slices).map(([slice, value]) => [`${key}/${slice}`, value]),
    );
  },

  async removeItem(key: string) {
    await AsyncStorage.multiRemove(await listRowKeys(key));
  },
};
