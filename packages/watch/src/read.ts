import { z } from 'zod';

import { briefingSchema, tapSchema, WATCH_FORMAT, type Briefing, type Tap } from './messages';

export type Unreadable = 'malformed' | 'newer';
export type ReadResult<Content> =
  { ok: true; content: Content } | { ok: false; problem: Unreadable };

const versioned = z.object({ v: z.number() });

function read<Content>(text: unknown, schema: z.ZodType<Content>): ReadResult<Content> {
  let message: unknown;
  try {
    message = JSON.parse(String(text));
  } catch {
    return { ok: false, problem: 'malformed' };
  }
  const { success, data } = schema.safeParse(message);
  if (success) return { ok: true, content: data };
  const version = versioned.safeParse(message).data?.v ?? 0;
  return { ok: false, problem: version > WATCH_FORMAT ? 'newer' : 'malformed' };
}

export const readBriefing = (text: unknown): ReadResult<Briefing> => read(text, briefingSchema);

/** Leaves out what it cannot read, so that one bad tap does not hold up the others. */
export const readableTaps = z
  .array(z.unknown())
  .transform((taps) => taps.flatMap((tap) => tapSchema.safeParse(tap).data ?? []));

/** Puts back what `reportOf` left out. */
function withBases(taps: Tap[]): Tap[] {
  const latest = new Map<string, string | undefined>();
  return taps.map((tap) => {
    const prescription = tap.prescription ?? latest.get(tap.session);
    latest.set(tap.session, prescription);
    return { ...tap, prescription };
  });
}

const reportedTaps = z
  .object({ v: z.literal(WATCH_FORMAT), type: z.literal('taps'), taps: readableTaps })
  .transform((report) => withBases(report.taps));

export const readTaps = (text: unknown): ReadResult<Tap[]> => read(text, reportedTaps);
