import { derivedId } from '@rlt/records';
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { I18nextProvider } from 'react-i18next';

import { SheetHost } from '@/components/ui';
import {
  athleteOn,
  dayIn,
  liftOn,
  runOn,
  THU,
  TUE,
  withRecovery,
} from '@/domain/day/testing/scenes';
import { liftLogEdit, startLift, withSet } from '@/domain/logging/liftLog';
import { proposeMove } from '@/domain/schedule/moves';
import { i18n } from '@/i18n';
import { saveEdits } from '@/store/records';
import { openAthlete } from '@/store/testing/openAthlete';

import { TodayScreen } from './TodayScreen';

const red = withRecovery('red', athleteOn(dayIn(1, TUE)));
const rendered = jest.fn();
const hero = () => within(screen.getByLabelText('Your day'));
const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(async () => {
  await openAthlete(red);
  renderRouter({
    _layout: () => (
      <I18nextProvider i18n={i18n}>
        <SheetHost>
          <Stack />
        </SheetHost>
      </I18nextProvider>
    ),
    index: () => (
      <Profiler id="today" onRender={rendered}>
        <TodayScreen />
      </Profiler>
    ),
    lift: () => null,
  });
  // Lets the icon font load.
  await act(async () => {});
});

it('eases a red day, and undoes and reapplies it', async () => {
  expect(hero().getByText(/^Easy run/)).toBeOnTheScreen();
  await press('Undo');
  expect(hero().getByText(/^Tempo run/)).toBeOnTheScreen();
  await press('Reapply');
  expect(hero().getByText('Eased for a red day')).toBeOnTheScreen();
});

it('does not render under the Lift Logger, and catches up on the way back', async () => {
  await press('Start lift');
  expect(screen).toHavePathname('/lift');
  rendered.mockClear();
  let log = startLift(red.records, liftOn(red), { id: derivedId('SessionLog'), date: red.today });
  for (const index of [0, 1]) {
    log = withSet(log, { exercise: 'squat', index, reps: 5, kg: 40 });
    await act(() => saveEdits([liftLogEdit(log)]));
  }
  expect(rendered).not.toHaveBeenCalled();

  act(() => router.back());
  expect(hero().getByText('2 of 12 sets done')).toBeOnTheScreen();
  expect(hero().getByRole('button', { name: 'Resume lift' })).toBeOnTheScreen();
});

it('has one button to log a run on a day with two', async () => {
  const { edits } = proposeMove(red.records, red.today, runOn(red, dayIn(1, THU)).id, red.today);
  await act(() => saveEdits(edits));
  expect(hero().getAllByText(/^Easy run/)).toHaveLength(2);
  expect(hero().getAllByRole('button', { name: 'Log run' })).toHaveLength(1);
});
