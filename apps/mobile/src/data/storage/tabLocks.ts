import { createStore, type UseStore } from 'idb-keyval';

import type { KeyValue } from './keyValue';

/**
 * Locks for a page with no Web Locks. Transactions that write to one IndexedDB store take turns
 * across tabs and end with their tab, so an empty one is kept busy for as long as the work runs.
 */
function transactionLocks(prefix: string): KeyValue['exclusive'] {
  const stores = new Map<string, UseStore>();
  return (name, work) => {
    // A database outlives the account, so its name must not hold the user id.
    const kind = name.slice(name.lastIndexOf('/') + 1);
    const inTransaction = stores.get(kind) ?? createStore(`${prefix}-${kind}`, 'turns');
    stores.set(kind, inTransaction);
    return inTransaction('readwrite', async (store) => {
      let working = true;
      await new Promise((resolve, reject) => {
        const keepBusy = (): void => {
          if (working) store.count().onsuccess = keepBusy;
          resolve(undefined);
        };
        store.count().onsuccess = keepBusy;
        store.transaction.onabort = () => reject(store.transaction.error);
      });
      try {
        return await work();
      } finally {
        working = false;
      }
    });
  };
}

/** `exclusive` across browser tabs. A page has Web Locks only over HTTPS or on localhost. */
export const tabLocks = (prefix: string): KeyValue['exclusive'] =>
  navigator.locks
    ? async (name, work) => await navigator.locks.request(name, work)
    : transactionLocks(prefix);
