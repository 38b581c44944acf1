import type { DaySession, TrainingDay } from '@/domain/day/types';
import { isKeyRun } from '@/domain/schedule/conflicts';
import type { DistanceUnit } from '@/domain/units/units';
import { standingOf } from '@/i18n/phrases/calendar';
import { distanceFigure } from '@/i18n/phrases/measures';
import type { HueName } from '@/theme';

import { SPORT_LOOK } from '../day/SessionMarks';
import type { Glyph } from '../ui';

/** How a session or a log is drawn in a grid. */
export interface Mark {
  hue: HueName;
  /** A key run or a leg day: the two that the conflict rule keeps apart. */
  solid?: boolean;
  glyphs: Glyph[];
  figure?: string;
}

export const STANDING_LOOK = {
  done: { glyph: 'checkmark', hue: 'green' },
  started: { glyph: 'play' },
  skipped: { glyph: 'close', hue: 'grey' },
  eased: { glyph: 'arrow-down' },
  pushed: { glyph: 'arrow-up' },
} as const;

function markOf(session: DaySession, unit: DistanceUnit): Mark {
  const standing = standingOf(session);
  const look: { glyph?: Glyph; hue?: HueName } = standing ? STANDING_LOOK[standing] : {};
  const hue = look.hue ?? SPORT_LOOK[session.kind].hue;
  const glyphs = look.glyph ? [look.glyph] : [];
  if (session.kind === 'lift') {
    return { hue, solid: !look.hue && session.planned.lowerBody, glyphs: [...glyphs, 'barbell'] };
  }
  const { run, log } = session;
  return {
    hue,
    solid: !look.hue && isKeyRun(run),
    glyphs: run.type === 'race' && !standing ? ['flag'] : glyphs,
    figure: distanceFigure(log?.run.km ?? run.km, unit, 1),
  };
}

/** The day's sessions in order, then its other logs. */
export function marksOf({ sessions, extraLogs }: TrainingDay, unit: DistanceUnit): Mark[] {
  const { glyph, hue } = STANDING_LOOK.done;
  return [
    ...sessions.map((session) => markOf(session, unit)),
    ...extraLogs.map((log): Mark =>
      log.kind === 'run'
        ? { hue, glyphs: [glyph], figure: distanceFigure(log.run.km, unit, 1) }
        : { hue, glyphs: [glyph, 'barbell'] },
    ),
  ];
}
