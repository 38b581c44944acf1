import { getRandomValues } from 'expo-crypto';

/** Hermes has no global `crypto`, and some libraries assume one. */
export function provideRandomValues(): void {
  if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
}
