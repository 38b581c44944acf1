import type { WakeUps } from './types';

/** None in a browser, nor on iOS, where React Native starts only once a scene has connected. */
export const wakeUps: WakeUps | null = null;
