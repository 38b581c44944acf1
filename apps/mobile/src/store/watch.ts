import { readTaps, WATCH_FORMAT, type Briefing } from '@rlt/watch';

import { localTime, plusDays } from '@/domain/time/civil';
import { liftForWatch } from '@/domain/watch/watchLift';
import { toShownLift } from '@/i18n/phrases/watch';
import { shownRunsOf } from '@/i18n/phrases/watchRuns';
import { recordError } from '@/services/crash';
import { watchLink } from '@/services/watch';

import { useAccount } from './account';
import { turnDay } from './clock';
import { publishOnChange } from './publishOnChange';
import { dayContext } from './day';
import { entitledUntil } from './entitledUntil';
import { useRestTimer } from './restTimer';
import { useTypedLoad } from './typedLoad';
import { storeTaps } from './watchTaps';

type Content = Omit<Briefing, 'v' | 'type' | 'sentAt'>;

const DELAY_MS = 100;

let isUpdating = false;
/** A message that came while the account was still opening, as one that wakes the app does. */
let earlyMessage: unknown;
let answering = Promise.resolve();
let last = { text: '', sentAt: 0 };
let stored: string[] = [];
let restEndsAt: number | undefined;
let deletedAccount: string | undefined;

function send(content: Content, evenIfSame: boolean): void {
  const text = JSON.stringify(content);
  if (text === last.text && !evenIfSame) return;
  last = { text, sentAt: Date.now() };
  const briefing: Briefing = { v: WATCH_FORMAT, type: 'briefing', sentAt: last.sentAt, ...content };
  watchLink.send(JSON.stringify(briefing));
}

function sendBriefing(evenIfSame = false): void {
  const { stage, userId } = useAccount.getState();
  const erase = deletedAccount;
  if (stage === 'signedOut')
    send({ entitledUntil: 0, validUntil: 0, stored: [], erase }, evenIfSame);
  if (stage !== 'open' || !userId || !isUpdating) return;

  const context = dayContext();
  const lift = liftForWatch(context, Date.now());
  const rest = useRestTimer.getState();
  // A rest that ran out keeps its end, or a watch that is a moment behind would lose its haptic.
  restEndsAt = rest.endsAt ?? (rest.over ? restEndsAt : undefined);
  send(
    {
      account: userId,
      entitledUntil: entitledUntil(),
      validUntil: localTime(plusDays(context.today, 1), 0).getTime(),
      lift: lift && toShownLift(lift, context.records, useTypedLoad.getState().typed),
      runs: shownRunsOf(context),
      restEndsAt,
      stored,
      erase,
    },
    evenIfSame,
  );
}

/** A message that cannot be read is still answered, with nothing marked as stored. */
async function answer(message: unknown): Promise<void> {
  // The watch can wake an app whose midnight timer slept.
  turnDay();
  const reading = readTaps(message);
  if (!isUpdating) earlyMessage = message;
  else if (reading.ok && reading.content.length > 0) stored = await storeTaps(reading.content);
  sendBriefing(true);
}

/** Settles once the watch has been answered. */
export function receiveMessage(message: unknown): Promise<void> {
  answering = answering.then(() => answer(message)).catch(recordError);
  return answering;
}

/** For the life of the app, so that a watch is answered also when nobody is signed in. */
export const listenToWatch = (): (() => void) => watchLink.listen(receiveMessage);

export function clearWatch(deleted?: string): void {
  deletedAccount = deleted ?? deletedAccount;
  earlyMessage = undefined;
  stored = [];
  useTypedLoad.setState({ typed: undefined });
  sendBriefing();
}

export function startWatchUpdates(): () => void {
  isUpdating = true;
  if (earlyMessage !== undefined) void receiveMessage(earlyMessage);
  earlyMessage = undefined;
  const stop = publishOnChange(sendBriefing, DELAY_MS, [
    useRestTimer.subscribe,
    useTypedLoad.subscribe,
  ]);
  return () => {
    isUpdating = false;
    stop();
  };
}
