// The app as it leaves the front: notifications, the screen lock and the background task.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Alert, Linking, Platform } from 'react-native';
import App from '../App';
import { navigationRef } from '../src/navigation/NotificationOpener';
import { store } from '../src/store';
import { syncNow } from '../src/store/actions';
import { SENDING_PATIENCE_MS } from '../src/sync/backgroundSync';
import { selectAccount } from '../src/sync/state';
import { signInCleaner } from './cleaner';
import { setOnline } from './device/http';
import { tray } from './device/notifications';
import { system } from './device/system';
import { press } from './steps';

const host = signInCleaner();
afterEach(() => jest.restoreAllMocks());

const openTab = async (name) => fireEvent.press((await screen.findAllByText(name)).at(-1));
const setAppState = (state) => act(async () => system.setAppState(state));
const offerGone = () =>
  waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());

test('only a tap asks for notifications; one then sounds, and opens its turnover', async () => {
  render(<App />);
  await syncNow();
  await openTab('Inbox');
  await screen.findByText('Notifications are off');
  expect(tray.prompts).toBe(0);
  await press('Turn on notifications');
  await offerGone();

  await setAppState('background');
  await host.ask('schedule', { name: 'Casa Verde', references: false });
  await waitFor(() => expect(tray.shown).toHaveLength(1));
  expect(tray.shown[0]).toMatchObject({
    content: {
      title: 'Turnover assigned to you',
      body: expect.stringMatching(/^Casa Verde · Due /),
    },
    channel: Platform.select({ android: 'Turnovers and issues' }),
    audible: true,
  });
  await setAppState('active');
  await act(async () => tray.tap(tray.shown[0]));
  await screen.findByText('0 of 2 done');
  await waitFor(() => expect(selectAccount(store.getState()).member.pushToken).toBeTruthy());
});

test('a tap that launches the app opens its turnover too', async () => {
  tray.tap(tray.shown[0]);
  render(<App />);
  await screen.findByText('0 of 2 done');
});

test('once the system asks no more, Settings leads to the phone’s own', async () => {
  Object.assign(tray, { allowed: false, agrees: false, prompts: 0 });
  render(<App />);
  await openTab('Settings');
  await press('Turn on notifications');
  if (Platform.OS === 'android') await press('Turn on notifications');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await setAppState('background');
  tray.allowed = true;
  await setAppState('active');
  await offerGone();
});

test('while photos are going the screen stays on, and the task sends them from a pocket', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((title, message, [, agree]) => agree.onPress());
  // Not a spy, which the testing library would take for fake timers.
  let losePatience;
  const { setTimeout: wait } = global;
  global.setTimeout = (callback, ms, ...rest) => {
    if (ms === SENDING_PATIENCE_MS) losePatience = callback;
    return wait(callback, ms, ...rest);
  };
  const { id } = await host.ask('schedule', { rooms: { Hall: ['Floor'] }, references: false });
  await host.ask('refuseUploads', 'server_error');
  await syncNow();
  render(<App />);
  await screen.findAllByText('Casa Azul');
  await act(async () => navigationRef.navigate('TurnoverRun', { turnoverId: id }));
  await press('Take photos');
  expect(system.screenStaysOn()).toBe(false);
  await press('Take photo', { timeStamp: 1000 });
  await press('Finish');
  await screen.findByText(/^1 photo left to upload. Keep the app open/);
  expect(system.screenStaysOn()).toBe(true);

  await act(async () => setOnline(false));
  await screen.findByText(/Open the app when you are back online/);
  expect(system.screenStaysOn()).toBe(false);
  await act(async () => setOnline(true));
  expect(system.screenStaysOn()).toBe(true);
  await act(async () => losePatience());
  expect(system.screenStaysOn()).toBe(false);

  await setAppState('background');
  if (Platform.OS === 'ios') {
    const expiring = system.runTask();
    system.expireTask();
    await expiring;
  }
  expect(store.getState().sync.pendingPhotos).toBe(1);
  await host.ask('heal');
  await system.runTask();
  const { photos } = await host.ask('rows');
  expect(photos).toMatchObject([{ turnoverId: id, uploadedAt: expect.any(String) }]);
});
