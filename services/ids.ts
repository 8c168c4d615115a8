import { getRandomValues } from 'expo-crypto';

/** Not `randomUUID`, which a browser withholds on the plain-HTTP address that a phone on the same network uses. */
export const randomId = (): string =>
  Array.from(getRandomValues(new Uint32Array(4)), (part) => part.toString(36)).join('');
