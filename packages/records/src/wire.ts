import { z } from 'zod';

import { civilDate, instant, uuid } from './fields';
import { RECORD_SCHEMAS, RECORD_TYPES, type RecordType } from './registry';

export const PUSH_LIMITS = { changes: 2000, bytes: 8 * 1024 * 1024 } as const;
export const MAX_CLOCK_LEAD_MS = 5 * 60_000;
export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;

const email = z.string().trim().toLowerCase().max(254);

export const signUpBody = z.object({
  email: email.pipe(z.email()),
  password: z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max),
});
export const signInBody = z.object({ email, password: z.string().max(PASSWORD_LENGTH.max) });
export type Credentials = z.infer<typeof signInBody>;

const { password: currentPassword } = signInBody.shape;
const { email: newEmail, password: newPassword } = signUpBody.shape;

export const passwordChangeBody = z.object({ password: currentPassword, newPassword });
export type PasswordChange = z.infer<typeof passwordChangeBody>;
export const emailChangeBody = z.object({ password: currentPassword, email: newEmail });

export const resetRequestBody = z.object({ email: newEmail });
/** The same whether or not the email has an account. `contact` is whom to ask if no mail is sent. */
export const resetRequestReply = z.object({ mailed: z.boolean(), contact: z.string().optional() });
export type ResetRequestReply = z.infer<typeof resetRequestReply>;

export const passwordResetBody = z.object({
  email,
  code: z.string().trim().min(1).max(40),
  password: newPassword,
});
export type PasswordReset = z.infer<typeof passwordResetBody>;

export const refreshBody = z.object({ refreshToken: z.string().max(2000) });

export const tokenReply = z.object({
  userId: uuid,
  accessToken: z.string(),
  refreshToken: z.string(),
  /** No credential: all that it allows is the question below. */
  signInId: z.string().optional(),
});
export type TokenReply = z.infer<typeof tokenReply>;

/** Lets a phone that was signed out ask whether the account whose records it kept was deleted. */
export const deletionQuestion = z.object({ userId: uuid, signInId: z.string().max(100) });
export type DeletionQuestion = z.infer<typeof deletionQuestion>;
/** With neither true, the server has lost the account, as in a restore from an older backup. */
export const deletionAnswer = z.object({ deleted: z.boolean(), exists: z.boolean().optional() });
export type DeletionAnswer = z.infer<typeof deletionAnswer>;

export const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** The `code` of a 401 for an account that has been deleted; the phone then wipes its copy. */
export const ACCOUNT_GONE = 'account_gone';

export const changeSchema = z.object({
  type: z.string(),
  id: uuid,
  updatedAt: instant,
  deviceId: uuid,
  deleted: z.boolean().default(false),
  /** Null or absent in a tombstone. */
  data: z.unknown().optional(),
  /** By device, the last edit that this version holds. Phones merge by it; the server only keeps it. */
  lastEditByDevice: z.record(uuid, z.number()).optional(),
});
export type Change = z.infer<typeof changeSchema>;

/** Each change is checked alone, so that one bad record never blocks the rest. */
export const pushBody = z.object({ changes: z.array(z.unknown()) });

const pushResultSchema = z.object({
  type: z.string(),
  id: z.string(),
  status: z.enum(['applied', 'stale', 'rejected']),
  reason: z.string().optional(),
  current: changeSchema.optional(),
});
export type PushResult = z.infer<typeof pushResultSchema>;

/** Starts the `reason` of a change stamped too far ahead; the phone restamps it. */
export const CLOCK_AHEAD = 'clock ahead';

/** Starts the `reason` of a change that the account has no room for. */
export const OVER_QUOTA = 'over quota';

export const pushReply = z.object({ results: z.array(pushResultSchema), serverTime: instant });
export type PushReply = z.infer<typeof pushReply>;

export const SUMMARY_LENGTH = 100_000;

/**
 * What a phone worked out from the undated records and those of the months before a day. With it, a
 * new phone can open before those months have arrived. The server never reads `value`.
 */
export const summarySchema = z.object({
  before: civilDate.regex(/-01$/, 'must be the first of a month'),
  /** The build of the app that worked it out. No other build is given it. */
  build: z.string().regex(/^\w{1,64}$/),
  value: z.string().max(SUMMARY_LENGTH),
});
export type Summary = z.infer<typeof summarySchema>;

/** `cursor` says which records it was worked out from. */
export const summaryBody = summarySchema.extend({ cursor: z.string() });
export type SummaryBody = z.infer<typeof summaryBody>;

export const pullReply = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  more: z.boolean(),
  serverTime: instant.optional(),
  /**
   * The server was restored from a backup, and this page starts again from the beginning. It may
   * have lost changes that it once acknowledged, so the phone should push everything that it holds.
   */
  restarted: z.boolean().optional(),
  /** This page leaves out the months before `summary.before`, and its cursor is past them. */
  summary: summarySchema.optional(),
});
export type PullReply = z.infer<typeof pullReply>;

type KnownChange = Change & { type: RecordType };
export type CheckedChange = { ok: true; change: KnownChange } | { ok: false; reason: string };

/** Only one flaw is reported, and listing all those of a large, bad push would take seconds. */
const FIRST_ISSUE_ONLY: z.core.ParseContextInternal<z.core.$ZodIssue> = { abortEarly: true };

function refusal({ issues: [issue] }: z.ZodError, ...prefix: string[]): CheckedChange {
  const path = [...prefix, ...(issue?.path ?? [])].map(String).join('.');
  return { ok: false, reason: `${path || 'change'}: ${issue?.message}` };
}

/**
 * Makes a check of the envelope and the record in it. The data is passed on as it came, with no
 * defaults. The server gives `z.compile` as `prepare`, which a phone's engine cannot run.
 */
export function changeChecker(
  prepare: <Schema extends z.ZodType>(schema: Schema) => Schema,
): (raw: unknown) => CheckedChange {
  const envelopeSchema = prepare(changeSchema);
  const dataSchemas = new Map<string, z.ZodType>(
    RECORD_TYPES.map((type) => [type, prepare(RECORD_SCHEMAS[type])]),
  );
  return (raw) => {
    const { data: change, error } = envelopeSchema.safeParse(raw);
    if (error) return refusal(error);
    const dataSchema = dataSchemas.get(change.type);
    if (!dataSchema) return { ok: false, reason: 'type: not a known record type' };
    const flaw = change.deleted
      ? undefined
      : dataSchema.safeParse(change.data, FIRST_ISSUE_ONLY).error;
    return flaw ? refusal(flaw, 'data') : { ok: true, change: change as KnownChange };
  };
}

export const checkChange = changeChecker((schema) => schema);
