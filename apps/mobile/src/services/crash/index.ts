import { reporter } from './reporter';

const EMAIL_OR_TOKEN = /[^\s"'<>@]+@[^\s"'<>@/]+\.[a-z]{2,}|eyJ[\w.-]+/gi;

const redact = (text: string): string => text.replace(EMAIL_OR_TOKEN, '[removed]');

/** A copy with no cause or other fields, and with no address or token in its message. */
function redactedError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) {
    return new Error(typeof thrown === 'string' ? redact(thrown) : `A thrown ${typeof thrown}`);
  }
  const message = redact(thrown.message);
  const stack = thrown.stack?.replace(thrown.message, () => message);
  return Object.assign(new Error(message), { name: thrown.name, stack });
}

async function ignoreErrors(report: () => unknown): Promise<void> {
  try {
    await report();
  } catch {
    // There is nowhere left to report this, and it must not become a crash of its own.
  }
}

/** Crashlytics catches uncaught errors only from its first use on. */
export function startCrashReports(): void {
  void ignoreErrors(() => reporter.start());
}

export function recordError(error: unknown): void {
  void ignoreErrors(() => reporter.record(redactedError(error)));
}

/** The account id is all that a report knows of the person. */
export function setCrashUser(accountId: string | null): void {
  void ignoreErrors(() => reporter.identify(accountId ?? ''));
}
