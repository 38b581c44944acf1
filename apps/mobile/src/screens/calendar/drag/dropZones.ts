import type { CivilDate } from '@rlt/records';
import type { View } from 'react-native';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Where a day can be dropped on, in the window. */
export interface DropTarget extends Box {
  date: CivilDate;
  /** The top of the day before any of it was scrolled out of view. */
  origin: number;
}

/** A view that shows some days side by side; `scrolls` when it lies inside the scrolling part. */
export interface DropZone {
  dates: readonly CivilDate[];
  scrolls: boolean;
}

export function boxOf(view: View): Box {
  const { left, top, right, bottom } = view.getBoundingClientRect();
  return { left, top, right, bottom };
}

/** Leaves out the pages that wait on either side of the screen. */
export function zonesOn(
  stage: Box,
  zones: ReadonlyMap<View, DropZone>,
): (DropZone & { box: Box })[] {
  return [...zones]
    .map(([view, zone]) => ({ ...zone, box: boxOf(view) }))
    .filter(({ box }) => box.left >= stage.left && box.right <= stage.right);
}

/** The days that are in view, each cut down to the part of it that the scroller shows. */
export function targetsOf(
  zones: readonly (DropZone & { box: Box })[],
  shown: Box | null,
): DropTarget[] {
  return zones.flatMap(({ dates, scrolls, box }) => {
    const top = scrolls && shown ? Math.max(box.top, shown.top) : box.top;
    const bottom = scrolls && shown ? Math.min(box.bottom, shown.bottom) : box.bottom;
    const width = (box.right - box.left) / dates.length;
    if (bottom <= top) return [];
    return dates.map((date, index) => {
      const left = box.left + index * width;
      return { date, left, right: left + width, top, bottom, origin: box.top };
    });
  });
}

/** -1 when the point is on no day. */
export function targetAt(targets: readonly Box[], x: number, y: number): number {
  'worklet';
  return targets.findIndex(
    (box) => x >= box.left && x < box.right && y >= box.top && y < box.bottom,
  );
}
