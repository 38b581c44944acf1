import { LIMITS, MAX_SETS, type CivilDate, type Import } from '@rlt/records';

import {
  FILE_LIMITS,
  type FileAnswers,
  type FileProblem,
  type FileQuestion,
  type NotedField,
  type ParsedFile,
  type RowNote,
} from '@/domain/files/types';
import { t } from '@/i18n';

import { dateText } from './dates';
import { thousandsText } from './measures';

const LONGEST_QUOTE = 40;
const NAMES_LISTED = 6;
const YEARS_OFFERED = 4;

const MOST = {
  reps: LIMITS.reps.max,
  count: FILE_LIMITS.setsARow,
  weight: LIMITS.loadKg.max,
  distance: LIMITS.runKm.max,
  duration: LIMITS.durationSec.max / 3600,
};

const quoted = (text: string): string =>
  text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;

const listText = (names: string[]): string =>
  names.slice(0, NAMES_LISTED).join(', ') + (names.length > NAMES_LISTED ? ' and more' : '');

function limitsText(field: NotedField): string {
  if (field === 'sleepMin') return t('files.limits.sleepMin');
  if (field !== 'hrvMs' && field !== 'restingHr')
    return t(`files.limits.${field}`, { max: MOST[field] });
  const { min: low, max: high } = LIMITS[field];
  return t('recovery.span', { low, high, unit: t(`recovery.unit.${field}`) });
}

export function rowNoteText(note: RowNote): string {
  const { row } = note;
  if (note.kind === 'repeated') {
    const date = dateText(note.date, 'full');
    return t('files.note.repeated', { row, date, keptRow: note.keptRow });
  }
  if (!('text' in note)) return t(`files.note.${note.kind}`, { row, sets: MAX_SETS });
  const text = quoted(note.text);
  if (!('field' in note)) return t(`files.note.${note.kind}`, { row, text });
  const field = t(`files.role.${note.field}`);
  const key = note.field in MOST ? note.kind : (`${note.kind}Reading` as const);
  return t(`files.note.${key}`, { row, text, field, range: limitsText(note.field) });
}

/** "Left out as other sports or timed work: Ride (12), Walk (3)." Blank if there are none. */
export function othersText(files: readonly ParsedFile[]): string {
  const counts = new Map<string, number>();
  for (const [name, count] of files.flatMap(({ others }) => [...others])) {
    counts.set(name, (counts.get(name) ?? 0) + count);
  }
  const names = [...counts]
    .sort((a, b) => b[1] - a[1])
    .map(([name, count]) => `${quoted(name) || t('files.point.none')} (${thousandsText(count)})`);
  return names.length ? t('files.others', { list: listText(names) }) : '';
}

export function fileProblemText(problem: FileProblem): string {
  if (problem.kind === 'noHeadings' && problem.top) {
    const headings = listText(problem.top.headings.filter(Boolean).map(quoted));
    return t('files.problem.unknownHeadings', { headings });
  }
  const message = t(`files.problem.${problem.kind}`, {
    row: 'row' in problem ? problem.row : 0,
    text: 'text' in problem ? quoted(problem.text) : '',
    heading: 'heading' in problem ? problem.heading : '',
    megabytes: FILE_LIMITS.megabytes,
    rows: thousandsText(FILE_LIMITS.rows),
  });
  const firstNote = problem.kind === 'noRows' && problem.firstNote;
  return firstNote ? `${message} ${rowNoteText(firstNote)}` : message;
}

export function answerChoices(
  question: FileQuestion,
  today: CivilDate,
): { label: string; answer: FileAnswers }[] {
  switch (question.kind) {
    case 'dateOrder':
      return question.options.map(({ order, date }) => ({
        label: [t(`files.order.${order}`), ...(date ? [dateText(date, 'full')] : [])].join(': '),
        answer: { dateOrder: order },
      }));
    case 'year': {
      const newest = Number(today.slice(0, 4)) - Number(question.monthAndDay > today.slice(5));
      return Array.from({ length: YEARS_OFFERED }, (_, ago) => ({
        label: `${question.text} ${newest - ago}`,
        answer: { year: newest - ago },
      }));
    }
    case 'sleepUnit':
      return question.options.map((sleepUnit) => ({
        label: t('common.amount', { value: question.text, unit: t(`files.unit.${sleepUnit}`) }),
        answer: { sleepUnit },
      }));
    case 'runType':
      return question.options.map((runType) => ({ label: quoted(runType), answer: { runType } }));
    default:
      return question.options.map((unit) => ({
        label: t('files.inUnit', { unit: t(`files.unit.${unit}`) }),
        answer: { [question.kind]: unit },
      }));
  }
}

export const amountText = (kind: 'days' | 'runs' | 'lifts' | 'sets', count: number): string =>
  t(`files.amount.${kind}`, { count, figure: thousandsText(count) });

/** "12 lifts, 30 runs". */
export const countsText = (counts: Import['counts']): string =>
  (['days', 'lifts', 'runs'] as const)
    .flatMap((kind) => (counts[kind] ? amountText(kind, counts[kind]) : []))
    .join(', ');
