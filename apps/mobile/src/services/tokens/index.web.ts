import { VAULT_KEY, type TokenVault } from './vault';

/** A browser has no keychain; the origin's own storage is the nearest thing. */
export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(VAULT_KEY),
  write: async (text) => localStorage.setItem(VAULT_KEY, text),
  clear: async () => localStorage.removeItem(VAULT_KEY),
};
