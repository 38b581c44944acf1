import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { pressBack, show } from '@/testing/phone';

import { Button, ConfirmSheet, Stepper, ToggleRow } from '.';

function tap(name, { x = 200, y = 700, role = 'button' } = {}) {
  const nativeEvent = { pageX: x, pageY: y, timestamp: Date.now() };
  fireEvent.press(screen.getByRole(role, { name }), { nativeEvent });
}
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

function Deletion({ onConfirm, busy = false }) {
  const [asking, setAsking] = useState(false);
  if (!asking) return <Button label="Delete" onPress={() => setAsking(true)} />;
  const words = { title: 'Sure?', message: 'It is for good.', confirmLabel: 'Yes' };
  const onClose = () => setAsking(false);
  return <ConfirmSheet {...words} busy={busy} onConfirm={onConfirm} onClose={onClose} />;
}

beforeAll(() => jest.useFakeTimers());
beforeEach(() => wait(1000));

test('a second tap does not confirm what the first one asked, and a later one does', () => {
  const onConfirm = jest.fn();
  show(<Deletion onConfirm={onConfirm} />);
  tap('Delete');
  wait(150);
  expect(screen.getByTestId('shield')).toHaveStyle({ left: 176, top: 676, width: 48 });
  tap('Yes', { x: 210, y: 690 });
  expect(onConfirm).not.toHaveBeenCalled();

  wait(300);
  expect(screen.queryByTestId('shield')).toBeNull();
  tap('Yes');
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('a tap elsewhere and a screen reader need not wait', () => {
  const onConfirm = jest.fn();
  show(<Deletion onConfirm={onConfirm} />);
  tap('Delete');
  fireEvent.press(screen.getByRole('button', { name: 'Yes' }), { nativeEvent: {} });
  tap('Yes', { y: 640 });
  expect(onConfirm).toHaveBeenCalledTimes(2);
});

test('steppers and switches take every tap', () => {
  const [onStep, onChange] = [jest.fn(), jest.fn()];
  show(
    <>
      <Stepper label="Reps" onStep={onStep} />
      <ToggleRow title="Sore legs" on onChange={onChange} />
    </>,
  );
  for (let taps = 0; taps < 3; taps++) {
    tap('Increase Reps');
    tap('Sore legs', { role: 'switch' });
  }
  expect(onStep).toHaveBeenCalledTimes(3);
  expect(onChange).toHaveBeenCalledTimes(3);
});

test('neither Cancel, Close nor Back closes a confirmation that is under way', () => {
  show(<Deletion busy onConfirm={jest.fn()} />);
  tap('Delete');
  tap('Cancel', { y: 780 });
  tap('Close', { y: 500 });
  pressBack();
  expect(screen.getByText('It is for good.')).toBeOnTheScreen();
});
