import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

export const newId = (): string => randomUUID();

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
}

export const deviceLocale = (): DeviceLocale => getLocales()[0];
