import { briefingSchema, readableTaps, type Briefing, type Tap } from '@rlt/watch';
import { z } from 'zod';

/** All that the watch keeps: what the phone last said, and what the phone has yet to store. */
export interface WatchState {
  briefing?: Briefing;
  taps: Tap[];
  askedForAlarms?: boolean;
}

const CLOCK_SLACK_MS = 60_000;

export function afterBriefing(memory: WatchState, briefing: Briefing, now: number): WatchState {
  const lastSentAt = memory.briefing?.sentAt ?? 0;
  // One from the future means that the phone's clock was put back, so its order says nothing.
  if (briefing.sentAt < lastSentAt && lastSentAt < now + CLOCK_SLACK_MS) return memory;
  const taps = memory.taps.filter(
    (tap) => !briefing.stored.includes(tap.id) && tap.account !== briefing.erase,
  );
  const [shown, told] = [memory.briefing?.lift, briefing.lift];
  // A lift that has begun here stays as it is, though a phone that has not heard so adjusts it.
  const isAhead =
    shown?.session === told?.session &&
    !told?.started &&
    !told?.finished &&
    taps.some((tap) => tap.session === told?.session && tap.account === briefing.account);
  return { ...memory, briefing: isAhead ? { ...briefing, lift: shown } : briefing, taps };
}

/** Another account's taps wait until it signs in again. */
export const tapsToSend = ({ briefing, taps }: WatchState): Tap[] =>
  taps.filter((tap) => tap.account === briefing?.account);

const watchStateSchema = z.object({
  briefing: briefingSchema.optional().catch(undefined),
  taps: readableTaps,
  askedForAlarms: z.boolean().optional(),
});

export function restoreWatchState(saved: string | null): WatchState {
  try {
    return watchStateSchema.parse(JSON.parse(saved ?? ''));
  } catch {
    return { taps: [] };
  }
}
