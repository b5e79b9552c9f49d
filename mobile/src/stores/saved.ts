import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Saved<Value> {
  /** Resolves to null when nothing was saved. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

/** One JSON value that outlives a restart. */
export function saved<Value>(name: string): Saved<Value> {
  const key = `care-binder.${name}`;
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null,
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    clear: () => AsyncStorage.removeItem(key),
  };
}
