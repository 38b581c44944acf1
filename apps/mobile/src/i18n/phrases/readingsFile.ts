import { LIMITS } from '@rlt/records';

import {
  FILE_LIMITS,
  type FileAnswers,
  type FileProblem,
  type FileQuestion,
  type RowNote,
} from '@/domain/readings/csv/types';
import type { ReadingField } from '@/domain/readings/types';
import { t } from '@/i18n';

import { dateText } from './dates';
import { thousandsText } from './measures';

const LONGEST_QUOTE = 40;

const quoted = (text: string): string =>
  text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;

function limitsText(field: ReadingField): string {
  if (field === 'sleepMin') return t('recovery.file.sleepLimits');
  const { min: low, max: high } = LIMITS[field];
  return t('recovery.span', { low, high, unit: t(`recovery.unit.${field}`) });
}

export function rowNoteText(note: RowNote): string {
  const { row } = note;
  if (note.kind === 'extraCells') return t('recovery.file.note.extraCells', { row });
  if (note.kind === 'repeated') {
    const date = dateText(note.date, 'full');
    return t('recovery.file.note.repeated', { row, date, keptRow: note.keptRow });
  }
  const text = quoted(note.text);
  if (!('field' in note)) return t(`recovery.file.note.${note.kind}`, { row, text });
  const field = t(`recovery.field.${note.field}`);
  return t(`recovery.file.note.${note.kind}`, { row, text, field, range: limitsText(note.field) });
}

export function fileProblemText(problem: FileProblem): string {
  const message = t(`recovery.file.problem.${problem.kind}`, {
    row: 'row' in problem ? problem.row : 0,
    text: 'text' in problem ? quoted(problem.text) : '',
    heading: 'heading' in problem ? problem.heading : '',
    megabytes: FILE_LIMITS.megabytes,
    rows: thousandsText(FILE_LIMITS.rows),
  });
  const firstNote = problem.kind === 'noDays' && problem.firstNote;
  return firstNote ? `${message} ${rowNoteText(firstNote)}` : message;
}

export function answerChoices(question: FileQuestion): { label: string; answer: FileAnswers }[] {
  if (question.kind === 'sleepUnit') {
    return question.options.map((sleepUnit) => ({
      label: t('common.amount', {
        value: question.text,
        unit: t(`recovery.file.unit.${sleepUnit}`),
      }),
      answer: { sleepUnit },
    }));
  }
  return question.options.map(({ order, date }) => ({
    label: [t(`recovery.file.order.${order}`), ...(date ? [dateText(date, 'full')] : [])].join(
      ': ',
    ),
    answer: { dateOrder: order },
  }));
}
