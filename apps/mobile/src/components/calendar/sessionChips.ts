import type { DaySession, TrainingDay } from '@/domain/day/types';
import { isKeyRun } from '@/domain/schedule/conflicts';
import type { DistanceUnit } from '@/domain/units/units';
import { sessionBadgeOf } from '@/i18n/phrases/calendar';
import { distanceFigure } from '@/i18n/phrases/measures';
import type { HueName } from '@/theme';

import { SPORT_STYLE } from '../day/SessionHeading';
import type { IconId } from '../ui';

/** What the chip of a session or a log shows in the calendar grid. */
export interface SessionChipData {
  hue: HueName;
  /** A key run or a leg day: the two that the conflict rule keeps apart. */
  solid?: boolean;
  icons: IconId[];
  figure?: string;
}

export const STATUS_STYLE = {
  done: { icon: 'checkmark', hue: 'green' },
  started: { icon: 'play' },
  skipped: { icon: 'close', hue: 'grey' },
  eased: { icon: 'arrow-down' },
  pushed: { icon: 'arrow-up' },
} as const;

function chipOf(session: DaySession, unit: DistanceUnit): SessionChipData {
  const status = sessionBadgeOf(session);
  const look: { icon?: IconId; hue?: HueName } = status ? STATUS_STYLE[status] : {};
  const hue = look.hue ?? SPORT_STYLE[session.kind].hue;
  const icons = look.icon ? [look.icon] : [];
  if (session.kind === 'lift') {
    return { hue, solid: !look.hue && session.lowerBody, icons: [...icons, 'barbell'] };
  }
  const { run, log } = session;
  return {
    hue,
    solid: !look.hue && isKeyRun(run),
    icons: run.type === 'race' && !status ? ['flag'] : icons,
    figure: distanceFigure(log?.run.km ?? run.km, unit, 1),
  };
}

/** The day's sessions in order, then its other logs. */
export function chipsOf(
  { sessions, extraLogs }: TrainingDay,
  unit: DistanceUnit,
): SessionChipData[] {
  const { icon, hue } = STATUS_STYLE.done;
  return [
    ...sessions.map((session) => chipOf(session, unit)),
    ...extraLogs.map((log): SessionChipData =>
      log.kind === 'run'
        ? { hue, icons: [icon], figure: distanceFigure(log.run.km, unit, 1) }
        : { hue, icons: [icon, 'barbell'] },
    ),
  ];
}
