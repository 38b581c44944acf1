import { randomId } from '@rlt/records';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';

/** Not `randomUUID`, which a page has only over HTTPS or on localhost. */
export const newId = (): string => randomId(getRandomValues);

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
}

export const deviceLocale = (): DeviceLocale => getLocales()[0];
