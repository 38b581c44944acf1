import type { CivilDate } from '@rlt/records';

import type { DayRating } from '@/domain/schedule/moves';
import type { HueName } from '@/theme';

import type { IconId } from '../ui';

/** How each day would take the session that is being dragged. */
export type Ratings = ReadonlyMap<CivilDate, DayRating>;

export const RATING_STYLE: Record<DayRating, { hue: HueName; icon: IconId }> = {
  good: { hue: 'green', icon: 'checkmark-circle' },
  caution: { hue: 'amber', icon: 'alert-circle' },
  conflict: { hue: 'red', icon: 'warning' },
  unavailable: { hue: 'grey', icon: 'remove-circle-outline' },
};
