/**
 * Identifies the code that is running, for caches of computed values. Metro replaces this module
 * with the real hash (see `plugins/sourceHash.js`), so only tests see this value.
 */
export const SOURCE_HASH: string = 'unbundled';
