import type { HomeWidgets } from './types';

/** A browser has no home screen. */
export const homeWidgets: HomeWidgets | null = null;
