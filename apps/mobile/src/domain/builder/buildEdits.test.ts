import { validate } from 'uuid';

import { build } from './testing/athletes';

const idsOf = (wish) => build(wish).records.PlannedSession.map(({ id }) => id);

test('session ids are UUIDs that two phones agree on, and that no other build shares', () => {
  const ids = idsOf({});
  const both = [...ids, ...idsOf({ liftProgram: '5x5' })];
  expect(idsOf({})).toEqual(ids);
  expect(both.filter((id) => !validate(id))).toEqual([]);
  expect(new Set(both).size).toBe(both.length);
});
