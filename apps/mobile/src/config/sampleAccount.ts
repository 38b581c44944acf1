import type { Credentials } from '@rlt/records';

const tag = globalThis.document?.querySelector('meta[name="sample-account"]');
const [email, password] = tag?.getAttribute('content')?.split(' ') ?? [];

/** Only the page that `npm run demo` serves names one. */
export const SAMPLE_ACCOUNT: Credentials | undefined =
  email && password ? { email, password } : undefined;
