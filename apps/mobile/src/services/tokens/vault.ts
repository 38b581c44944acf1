/** Holds the sign-in's tokens as one text, so that they are always replaced together. */
export interface TokenVault {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  clear(): Promise<void>;
}

export const VAULT_KEY = 'running-lifting-training.tokens';
