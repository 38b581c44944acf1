import type { CivilDate } from '@rlt/records';

import type { DayContext } from '@/domain/day/types';
import type { Units } from '@/domain/units/units';

import type { SessionDrag } from './drag/sessionDrag';

/** What every part of the Calendar is given. */
export interface CalendarViewProps {
  context: DayContext;
  units: Units;
  drag: SessionDrag;
  onOpenDay: (date: CivilDate) => void;
}

export interface PagedViewProps extends CalendarViewProps {
  page: number;
  onPage: (page: number) => void;
}
