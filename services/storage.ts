import AsyncStorage from '@react-native-async-storage/async-storage';

/** Part of every key. Raising it needs a migration of the unsent attendance marks. */
const FORMAT_VERSION = 1;

/** A key for what belongs to the device, such as the theme. */
export const deviceKey = (name: string): string => `canasto/${FORMAT_VERSION}/device/${name}`;

/** A key for what belongs to an account, and goes when it signs out. */
export const accountKey = (userId: string, name: string): string =>
  `canasto/${FORMAT_VERSION}/account/${userId}/${name}`;

/** A damaged entry reads as a missing one. */
export async function readStored<T>(key: string): Promise<T | undefined> {
  try {
    return (JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as T | null) ?? undefined;
  } catch {
    return undefined;
  }
}

export const writeStored = (key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify(value));

/** For what the app can do without, so that a full device stops nothing. */
export const tryWriteStored = (key: string, value: unknown): Promise<void> =>
  writeStored(key, value).catch(() => undefined);

export const removeStored = (...keys: string[]): Promise<void> =>
  keys.length > 0 ? AsyncStorage.multiRemove(keys) : Promise.resolve();

export const storedKeys = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const removeStoredUnder = async (prefix: string): Promise<void> => removeStored(...(await storedKeys(prefix)));
