import type { CivilDate } from '@rlt/records';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RatingMark } from '@/components/calendar/RatingMark';

import type { SessionDrag } from './sessionDrag';

interface Props {
  drag: SessionDrag;
  dates: readonly CivilDate[];
}

/** While a session is held, shows how each day of a week would take it. */
export function DropMarks({ drag, dates }: Props): ReactNode {
  // The pages out of view have no ratings, and so draw nothing.
  const ratings = useStore(drag.state, ({ held }) =>
    dates.every((date) => held?.ratings.has(date)) ? held?.ratings : undefined,
  );
  return dates.map((date, weekday) => {
    const rating = ratings?.get(date);
    return rating && <RatingMark key={date} rating={rating} weekday={weekday} />;
  });
}
