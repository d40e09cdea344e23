import AsyncStorage from '@react-native-async-storage/async-storage';

export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Goes into the device backup. Coordinates belong in `deviceStorage`. */
export const backedUpStorage: TextStorage = AsyncStorage;
