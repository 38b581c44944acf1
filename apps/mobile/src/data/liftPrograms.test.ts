import { liftProgramTemplateSchema } from '@rlt/records';

import { allLiftPrograms, liftProgramById } from './liftPrograms';

it('bundles three valid templates whose days fit their cycle', () => {
  const templates = allLiftPrograms();
  expect(templates.map(({ name }) => name)).toEqual(['5/3/1', '5×5', 'RSS']);
  for (const template of templates) {
    expect(liftProgramTemplateSchema.parse(template)).toEqual(template);
    expect(template.slots.at(-1)?.dayIndex).toBeLessThan(template.cycleDays);
  }
});

it('holds the published sets', () => {
  const on = (id: '5/3/1' | '5x5', day: number, exercise: string) =>
    liftProgramById(id)
      .slots.filter((slot) => slot.dayIndex === day && slot.exercise === exercise)
      .map(({ sets, reps, pctTM }) => `${sets}×${reps}@${pctTM}`);
  expect(on('5/3/1', 14, 'press').slice(3)).toEqual(['1×5@75', '1×3@85', '1×1@95']);
  expect(on('5x5', 0, 'squat').at(-1)).toBe('5×5@100');
  expect(on('5x5', 2, 'deadlift').at(-1)).toBe('1×5@100');
});
