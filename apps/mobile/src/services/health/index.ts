import type { HealthReader } from './types';

/** A browser has no health store. Each phone has its own twin of this file. */
export const healthReader: HealthReader | null = null;
