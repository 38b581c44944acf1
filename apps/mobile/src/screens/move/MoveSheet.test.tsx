import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { build, weekEdits, weekIn } from '@/domain/builder/testing/athletes';
import { civilDateOf, mondayOf, plusDays } from '@/domain/time/civil';
import { useClock } from '@/store/clock';
import { useRecordStore } from '@/store/records';
import { openLocalAccount } from '@/store/testing/openLocalAccount';
import { pressBack, show } from '@/testing/phone';

import { MoveSheet } from './MoveSheet';

const MONDAY = mondayOf(civilDateOf(new Date()));
const FULL_WEEK = ['squat', 'interval', '', 'easy', 'easy', 'easy', 'long'];

const records = () => useRecordStore.getState().records;

async function moveSquatToWednesday() {
  useClock.setState({ today: MONDAY });
  const plan = build({ today: MONDAY, raceDate: plusDays(MONDAY, 18 * 7 - 1) });
  await openLocalAccount([...plan.edits, ...weekEdits(plan.records, MONDAY, FULL_WEEK)]);
  const squat = records().PlannedSession.find(({ date }) => date === MONDAY);
  const onClose = jest.fn();
  show(<MoveSheet sessionId={squat.id} onClose={onClose} />);
  await userEvent.press(screen.getByRole('button', { name: /^Wednesday / }));
  await screen.findByRole('heading', { name: 'No free day that week' });
  return onClose;
}

test('the conflict question takes the place of the days, and Back leaves the week alone', async () => {
  const onClose = await moveSquatToWednesday();
  expect(screen.queryByRole('heading', { name: 'Move Squat' })).toBeNull();
  pressBack();
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(weekIn(records(), MONDAY)).toEqual(FULL_WEEK);
});

test('the day that was asked for can be kept', async () => {
  await moveSquatToWednesday();
  await userEvent.press(screen.getByRole('button', { name: 'Keep Wednesday' }));
  await waitFor(() => expect(weekIn(records(), MONDAY).indexOf('squat')).toBe(2));
});
