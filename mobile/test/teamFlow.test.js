// The questions about a member, with a phone's own picker and dialog.
import { Picker } from '@react-native-picker/picker';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Alert, Platform } from 'react-native';
import App from '../App';
import { navigationRef } from '../src/navigation/NotificationOpener';
import { engine } from '../src/store';
import * as actions from '../src/store/actions';
import { findRows } from '../src/sync/database/rows';
import { tray } from './device/notifications';
import { startHost } from './host';
import { button, press } from './steps';

const ACCOUNT = { email: 'hugo@example.com', password: 'correct horse', displayName: 'Hugo' };
const id = actions.newId();

let host;
beforeAll(async () => {
  host = await startHost();
  await engine.start();
  await actions.setServerUrl((await host.ask('signInDetails')).url);
  await actions.signUp(ACCOUNT);
  await actions.createWorkspace('Hillside Stays');
  await actions.perform('member.invite', { id, email: 'noa@example.com', role: 'cleaner' });
});
afterAll(async () => {
  await engine.stop();
  await host.stop();
});

const turnPickerTo = (label) =>
  act(async () => {
    const { children, onValueChange } = screen.UNSAFE_getByType(Picker).props;
    onValueChange(
      label,
      children.findIndex((item) => item.props.label === label),
    );
  });

const readInvite = async () =>
  (await engine.session().vault.db.read((sql) => findRows(sql, 'members', { id })))[0];

test('a role is asked about once, and no dialog or notification outlasts the sign-in', async () => {
  const { calls: dialogs } = jest.spyOn(Alert, 'alert').mockImplementation(() => {}).mock;
  const agree = () => act(async () => dialogs.at(-1)[2][1].onPress());
  render(<App />);
  await button('Get started');
  await act(async () => navigationRef.navigate('Member', { memberId: id }));
  await button('Revoke invite');

  if (Platform.OS === 'ios') {
    await press('Role');
    await turnPickerTo('Co-host');
  }
  await turnPickerTo('Inspector');
  if (Platform.OS === 'ios') await press('Done');
  expect(dialogs.map(([title]) => title)).toEqual([
    'Change the role of noa@example.com to Inspector?',
  ]);
  expect((await readInvite()).role).toBe('cleaner');
  await agree();
  await waitFor(async () => expect((await readInvite()).role).toBe('inspector'));

  await press('Revoke invite');
  tray.shown.push({ content: { title: 'Turnover finished' } });
  await actions.signOut();
  await button('Sign in');
  expect(tray.shown).toEqual([]);
  await actions.signIn(ACCOUNT);
  await button('Get started');
  await agree();
  await actions.syncNow();
  expect((await readInvite()).state).toBe('invited');
});
