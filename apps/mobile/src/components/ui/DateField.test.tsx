import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { localTime } from '@/domain/time/civil';
import { show } from '@/testing/phone';

import { DateField } from '.';

// The library's own JavaScript runs, over Android's dialog or the iOS view.
jest.unmock('@react-native-community/datetimepicker');
const mockDialog = { options: undefined, answer: undefined };
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const picker = {
    open: (options) => new Promise((answer) => Object.assign(mockDialog, { options, answer })),
    dismiss: async () => true,
  };
  return {
    ...registry,
    getEnforcing: (name) => (/^RNC.*Picker$/.test(name) ? picker : registry.getEnforcing(name)),
  };
});

const PHONES = {
  android: {
    limits: () => mockDialog.options,
    pick: (timestamp) => mockDialog.answer({ action: 'dateSetAction', timestamp, utcOffset: 0 }),
    cancel: () => mockDialog.answer({ action: 'dismissedAction' }),
  },
  ios: {
    limits: () => screen.UNSAFE_getByType('RNDateTimePicker').props,
    pick: (timestamp) => PHONES.ios.limits().onChange({ nativeEvent: { timestamp, utcOffset: 0 } }),
    cancel: () => PHONES.ios.limits().onPickerDismiss(),
  },
};
const phone = PHONES[Platform.OS];
const field = () => screen.getByRole('button', { name: /^Race day/ });

async function openPicker() {
  const onChange = jest.fn();
  const limits = { min: '2027-03-01', max: '2027-12-31' };
  show(<DateField label="Race day" value="2027-06-06" {...limits} onChange={onChange} />);
  await act(async () => fireEvent.press(field()));
  return onChange;
}

test('the picker is given whole days as limits, and a late hour keeps its local date', async () => {
  const onChange = await openPicker();
  expect(phone.limits()).toMatchObject({
    minimumDate: +localTime('2027-03-01', 0),
    maximumDate: +localTime('2027-12-31', 23, 59),
  });
  await act(async () => phone.pick(+localTime('2027-10-10', 23, 30)));
  expect(onChange.mock.calls).toEqual([['2027-10-10']]);
});

test('a cancelled picker closes and changes nothing', async () => {
  const onChange = await openPicker();
  await act(async () => phone.cancel());
  expect(field()).toBeCollapsed();
  expect(onChange).not.toHaveBeenCalled();
});
