import type { WidgetContent, WidgetEntry } from '@/domain/widgets/content';

const TUESDAY: WidgetContent = {
  heading: 'Tue 2 Feb',
  rows: [
    { kind: 'run', title: 'Easy run', detail: '7 km · Eased' },
    { kind: 'lift', title: 'Squat', detail: '6 sets' },
  ],
  message: '',
  countdownFigure: '124',
  countdownCaption: 'days to the marathon',
};

export const MIDNIGHT = Date.UTC(2027, 1, 3);

export const TIMELINE: WidgetEntry[] = [
  { from: Date.UTC(2027, 1, 2), content: TUESDAY },
  {
    from: MIDNIGHT,
    content: {
      ...TUESDAY,
      heading: 'Wed 3 Feb',
      rows: [],
      message: 'Rest day',
      countdownFigure: '123',
    },
  },
];

export const SMALL_TEXTS = ['Tue 2 Feb', 'Easy run', '7 km · Eased', 'Squat', '6 sets'];
export const MEDIUM_TEXTS = [...SMALL_TEXTS, '124', 'days to the marathon'];

/** Every `text` in a tree that a widget library would hand to its native side, in order. */
export function textsIn(tree: unknown): string[] {
  const texts: string[] = [];
  JSON.stringify(tree, (key, value) => (key === 'text' && texts.push(value), value));
  return texts;
}
