import type { CivilDate } from '@rlt/records';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RatingHighlight } from '@/components/calendar/RatingHighlight';

import type { SessionDrag } from './sessionDrag';

interface Props {
  drag: SessionDrag;
  dates: readonly CivilDate[];
}

/** While a session is held, shows how each day of a week would take it. */
export function DropHighlights({ drag, dates }: Props): ReactNode {
  // The pages out of view have no ratings, and so draw nothing.
  const ratings = useStore(drag.state, ({ dragged }) =>
    dates.every((date) => dragged?.ratings.has(date)) ? dragged?.ratings : undefined,
  );
  return dates.map((date, weekday) => {
    const rating = ratings?.get(date);
    return rating && <RatingHighlight key={date} rating={rating} weekday={weekday} />;
  });
}
