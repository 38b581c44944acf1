import type { CrashReporter } from './types';

/** The browser and tests report nothing. */
export const reporter: CrashReporter = { start() {}, record() {}, identify() {} };
