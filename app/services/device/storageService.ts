import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/interfaces/storage.interface';

/**
 * async-storage on iOS keeps values of up to 1,024 characters in a shared manifest and longer ones in files, and
 * loses a value that crosses the threshold if the app dies mid-write. JSON ignores the trailing spaces.
 */
const MIN_VALUE_LENGTH = 1025;

export const storageService: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value.padEnd(MIN_VALUE_LENGTH)),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
