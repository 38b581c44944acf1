import type { Credentials } from '@rlt/records';

const tag = globalThis.document?.querySelector('meta[name="sample-account"]');
const signIn = __DEV__ ? process.env.EXPO_PUBLIC_SAMPLE_ACCOUNT : tag?.getAttribute('content');
const [email, password] = signIn?.split(' ') ?? [];

/** Set only by `npm run dev`, and by the page that `npm run demo` serves. */
export const SAMPLE_ACCOUNT: Credentials | undefined =
  email && password ? { email, password } : undefined;
