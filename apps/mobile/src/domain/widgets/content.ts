export interface WidgetRow {
  kind: 'run' | 'lift';
  title: string;
  detail: string;
}

/** A widget's words. iOS stores these in a property list, so an absent text is empty, never null. */
export interface WidgetContent {
  heading: string;
  rows: WidgetRow[];
  /** Stands in for the rows, or follows them. */
  message: string;
  countdownFigure: string;
  countdownCaption: string;
}

export interface WidgetEntry {
  /** In ms. */
  from: number;
  content: WidgetContent;
}

/** The entry in force at a moment. Before the first, as after a flight west, that is the first. */
export const entryAt = <Entry extends { from: number }>(
  entries: readonly Entry[],
  now: number,
): Entry | undefined => entries.findLast(({ from }) => from <= now) ?? entries[0];
