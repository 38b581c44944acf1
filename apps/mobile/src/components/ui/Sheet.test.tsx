import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Modal } from 'react-native';

import { pressBack, show } from '@/testing/phone';

import { Button, Field, Sheet, Txt } from '.';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const headings = () => screen.queryAllByRole('heading').map((each) => each.props.children);

function Steps() {
  const [open, setOpen] = useState([]);
  const close = () => setOpen(open.slice(0, -1));
  return (
    <>
      <Button label="Start" onPress={() => setOpen(['First'])} />
      {open.map((title) => (
        <Sheet key={title} title={title} onClose={close}>
          <Button label="Replace" onPress={() => setOpen(['Second'])} />
          <Button label="Add" onPress={() => setOpen([...open, 'Second'])} />
        </Sheet>
      ))}
    </>
  );
}

beforeAll(() => jest.useFakeTimers());

test('one sheet replaces another with no Modal for iOS to drop', () => {
  show(<Steps />);
  press('Start');
  press('Replace');
  expect(headings()).toEqual(['Second']);
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});

test('only the top sheet can be reached, and Back closes one at a time', () => {
  show(<Steps />);
  press('Start');
  press('Add');
  expect(headings()).toEqual(['Second']);
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  pressBack();
  expect(headings()).toEqual(['First']);
  pressBack();
  expect(headings()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('a sheet reads the form that it is opened in', () => {
  const Answer = () => <Txt>{useWatch({ name: 'distance' })}</Txt>;
  const Form = () => (
    <FormProvider {...useForm({ defaultValues: { distance: 'Marathon' } })}>
      <Sheet title="Race" onClose={() => {}}>
        <Answer />
      </Sheet>
    </FormProvider>
  );
  show(<Form />);
  expect(screen.getByText('Marathon')).toBeOnTheScreen();
});

test('a field whose text is kept outside its sheet never goes back to the old text', () => {
  const drawn = [];
  const note = () => drawn.push(screen.getByLabelText('Name').props.value);
  function Search() {
    const [text, setText] = useState('');
    return (
      <Profiler id="owner" onRender={() => text && note()}>
        <Sheet title="Search" onClose={() => {}}>
          <Field label="Name" value={text} onChangeText={(typed) => setText(typed.trim())} />
        </Sheet>
      </Profiler>
    );
  }
  show(<Search />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'row ');
  expect(drawn).toEqual(['row ']);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('row');
});
