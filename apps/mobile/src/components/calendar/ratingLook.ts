import type { CivilDate } from '@rlt/records';

import type { DayRating } from '@/domain/schedule/moves';
import type { HueName } from '@/theme';

import type { Glyph } from '../ui';

/** How each day would take the session that is being dragged. */
export type Ratings = ReadonlyMap<CivilDate, DayRating>;

export const RATING_LOOK: Record<DayRating, { hue: HueName; glyph: Glyph }> = {
  good: { hue: 'green', glyph: 'checkmark-circle' },
  caution: { hue: 'amber', glyph: 'alert-circle' },
  conflict: { hue: 'red', glyph: 'warning' },
  closed: { hue: 'grey', glyph: 'remove-circle-outline' },
};
