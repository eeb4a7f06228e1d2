import type { KeyValueStorage } from '@/interfaces/storage.interface';

import { delayIfSlow, type Switches, throwIfSwitchedOn } from './switches';

export function createMemoryStorage(values: Map<string, string> = new Map()): KeyValueStorage {
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function applyStorageSwitches(storage: KeyValueStorage, switches: Switches): KeyValueStorage {
  return {
    async getAllKeys() {
      await delayIfSlow(switches.storageReadSlow);
      throwIfSwitchedOn(switches, 'storageReadFails');
      return storage.getAllKeys();
    },
    getItem: (key) => storage.getItem(key),
    async setItem(key, value) {
      throwIfSwitchedOn(switches, 'storageWriteFails');
      await storage.setItem(key, value);
    },
    async removeItem(key) {
      throwIfSwitchedOn(switches, 'storageWriteFails');
      await storage.removeItem(key);
    },
  };
}
