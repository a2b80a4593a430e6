// An open form while someone else changes or removes its row.
import { fields } from '@rental-checklist/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Share, Text } from 'react-native';
import * as z from 'zod';
import ChipRow from '../src/components/common/ChipRow';
import DropdownField from '../src/components/common/DropdownField';
import { useCheckedForm } from '../src/components/common/forms';
import FormSubject from '../src/components/common/FormSubject';
import SubmitButton from '../src/components/common/SubmitButton';
import TextField from '../src/components/common/TextField';
import '../src/locales';
import { press } from './steps';

const schema = z.object({ title: fields.name, note: fields.itemNote, priority: fields.priority });
const options = ['low', 'high', 'urgent'].map((value) => ({ value, label: `It is ${value}` }));
const LEAK = { id: 'leak', title: 'Leak', note: 'Under the sink.', priority: 'low' };

const Form = (props) => {
  const form = useCheckedForm({ schema, ...props });
  const { control } = form;
  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <TextField control={control} name="note" label="Note" multiline />
      <DropdownField as={ChipRow} control={control} name="priority" options={options} />
      <SubmitButton form={form} title="Save" />
    </>
  );
};

const openForm = (props) => {
  const saves = [];
  const page = (row) => (
    <FormSubject subject={row} otherwise={<Text>Gone</Text>}>
      {(stored) => (
        <Form stored={stored} onSubmit={(_, changes) => saves.push(changes)} {...props} />
      )}
    </FormSubject>
  );
  render(page(LEAK));
  return { saves, store: (changes) => screen.rerender(page(changes && { ...LEAK, ...changes })) };
};

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const shownIn = (label) => screen.getByLabelText(label).props.value;

test('untouched fields follow the row, and a save carries only the edited one', async () => {
  const { saves, store } = openForm();
  type('Title', ' Big  leak ');
  store({ note: 'Plumber called.', priority: 'high' });
  expect([shownIn('Title'), shownIn('Note')]).toEqual([' Big  leak ', 'Plumber called.']);
  expect(screen.getByRole('radio', { name: 'It is high' })).toBeChecked();
  await press('Save');
  expect(saves).toEqual([{ title: 'Big leak' }]);
});

test.each([
  ['Keep both', 'Under the sink. Guest told.', 'Under the sink. Plumber called.\nGuest told.'],
  ['Keep both', 'Under the bath.', 'Under the sink. Plumber called.\nUnder the bath.'],
  ['Keep mine', 'Under the bath.', 'Under the bath.'],
  ['Keep mine', '', null],
  ['Use theirs', 'Under the bath.', undefined],
])('after two edits of one note, Save waits for "%s" (%s)', async (choice, mine, note) => {
  const { saves, store } = openForm();
  type('Note', mine);
  store({ note: 'Under the sink. Plumber called.' });
  expect(screen.getByText('Under the sink. Plumber called.')).toBeOnTheScreen();
  await press('Save');
  expect(screen.getByText(/Choose what to keep/)).toBeOnTheScreen();
  expect([saves, shownIn('Note')]).toEqual([[], mine]);
  await press(choice);
  expect(screen.queryByText(/Choose what to keep/)).toBeNull();
  await press('Save');
  expect(saves).toEqual([{ note }]);
});

test('a further change asks again, and a choice is named by its label', async () => {
  const { saves, store } = openForm();
  fireEvent.press(screen.getByText('It is urgent'));
  store({ priority: 'high' });
  expect(screen.getAllByText('It is high')).toHaveLength(2);
  expect(screen.queryByText('Keep both')).toBeNull();
  await press('Keep mine');
  store({ priority: 'low' });
  await press('Save');
  expect(saves).toEqual([]);
  expect(screen.getAllByText('It is low')).toHaveLength(2);
});

test('an edit that was taken back, the same edit, and one’s own save are no clash', async () => {
  const { saves, store } = openForm();
  type('Title', 'Leaks');
  store({ title: 'Drip' });
  type('Title', 'Leak');
  expect(shownIn('Title')).toBe('Drip');

  type('Note', 'Fixed. ');
  store({ title: 'Drip', note: 'Fixed.' });
  type('Title', 'Tap');
  await press('Save');
  type('Title', 'Tap drips');
  store({ title: 'Tap', note: 'Fixed.' });
  await press('Save');
  expect(saves).toEqual([{ title: 'Tap' }, { title: 'Tap drips' }]);
});

test('a form that was not touched goes with its subject', () => {
  const { store } = openForm();
  store({ note: 'Followed.' });
  store(null);
  expect(screen.getByText('Gone')).toBeOnTheScreen();
});

test('typed text outlasts its subject, to be copied, or saved once that is back', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { saves, store } = openForm();
  type('Note', 'A long story.');
  store(null);
  expect(screen.getByText('This can no longer be saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await press('Copy my text');
  expect(share).toHaveBeenCalledWith({ message: 'Leak\nA long story.' });
  store({});
  await press('Save');
  expect(saves).toEqual([{ note: 'A long story.' }]);
});

test('where the server still takes it, it can be saved without its subject', async () => {
  const { saves, store } = openForm({ savesWhenGone: true });
  type('Note', 'A long story.');
  store(null);
  expect(screen.getByText(/You can still save/)).toBeOnTheScreen();
  await press('Save');
  expect(saves).toEqual([{ note: 'A long story.' }]);
});
