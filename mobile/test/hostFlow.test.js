// The host's screens as a phone renders them, with its own pickers.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import App from '../App';
import { navigationRef } from '../src/navigation/NotificationOpener';
import imageService from '../src/services/imageService';
import { engine } from '../src/store';
import { createWorkspace, setServerUrl, signIn, signUp, syncNow } from '../src/store/actions';
import { startHost } from './host';
import { button, press } from './steps';

let host;
beforeAll(async () => {
  host = await startHost();
  await engine.start();
  await setServerUrl((await host.ask('signInDetails')).url);
  await signUp({ email: 'hugo@example.com', password: 'correct horse', displayName: 'Hugo' });
  await createWorkspace('Hillside Stays');
});
afterAll(async () => {
  await engine.stop();
  await host.stop();
});

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

const choose = async (label, value) => {
  if (Platform.OS === 'ios') await press(label);
  const [picker] = screen
    .UNSAFE_getAllByType(Picker)
    .filter((one) => one.props['aria-label'] === label);
  const index = picker.props.children.findIndex((item) => item.props.label === value);
  await act(async () => picker.props.onValueChange(value, index));
  if (Platform.OS === 'ios') await press('Done');
};

/** Answers the platform's date and time pickers, and resolves to the zones they were shown in. */
const pickDueTime = async (date) => {
  if (Platform.OS === 'ios') {
    const { props } = screen.UNSAFE_getByType(DateTimePicker);
    await act(async () => props.onValueChange({}, date));
    return { [props.mode]: props.timeZoneName };
  }
  const zones = {};
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation((dialog) => {
    zones[dialog.mode] = dialog.timeZoneName;
    dialog.onValueChange({}, date);
  });
  await press('Due time');
  return zones;
};

/** Resolves to a function that lets the photo's compression finish. */
const takeReferencePhoto = async () => {
  const { prepare } = imageService;
  let finish;
  const held = new Promise((resolve) => (finish = resolve));
  jest
    .spyOn(imageService, 'prepare')
    .mockImplementation((...shot) => held.then(() => prepare(...shot)));
  await press('Camera');
  await press('Take photo', { timeStamp: 1000 });
  await button('Remove: Reference photo');
  return finish;
};

test('a host sets up a property and starts a turnover on the property’s clock', async () => {
  render(<App />);
  await press('Get started');
  await type('Name', 'Casa Azul');
  await choose('Timezone', 'Asia/Tokyo');
  await press('Save');

  await press('Start turnover');
  await screen.findByText('The checklist is empty');
  await press('Edit checklist');
  await press('Add room');
  await type('Room name', 'Bathroom');
  await press('Save');
  await press('Add item');
  await type('Title', 'Towels folded');
  const finishCompression = await takeReferencePhoto();
  await press('Save');
  await button('Options for Towels folded');
  await screen.findByLabelText('Reference photo');
  finishCompression();
  await act(async () => navigationRef.goBack());

  await screen.findByText('No cleaner on your team yet');
  await choose('Cleaner', 'Hugo · Owner');
  const zone = 'Asia/Tokyo';
  expect(await pickDueTime(new Date('2031-03-30T02:00:00Z'))).toEqual(
    Platform.select({ ios: { datetime: zone }, android: { date: zone, time: zone } }),
  );
  await press('Start turnover');
  await button('Reassign or cancel');
  expect(screen.getByText(/^Mar 30, 2031.*11:00/)).toBeOnTheScreen();
});

test('a property in a zone that the phone lacks shows true times, and can be renamed', async () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(150);
  const timezone = 'America/Ciudad_Juarez';
  const { id: turnoverId } = await host.ask('schedule', { name: 'Casa Norte', timezone });
  const [{ dueAt, propertyId }] = (await host.ask('rows')).turnovers;
  const clock = new Date(Date.parse(dueAt) - 150 * 60_000).toISOString().slice(11, 19);
  const { email, password } = await host.ask('signInDetails', 'owner');
  await signIn({ email, password });
  await syncNow();

  render(<App />);
  await screen.findAllByText(new RegExp(`:${clock.slice(3, 5)}\\s[AP]M UTC-02:30$`));
  await act(async () => navigationRef.navigate('Evidence', { turnoverId }));
  await screen.findAllByText(new RegExp(`, ${clock} UTC-02:30$`));
  await screen.findByText(/^This device does not know the property’s timezone/);

  await act(async () => navigationRef.navigate('PropertyEdit', { propertyId }));
  await type('Name', 'Casa del Norte');
  await press('Save');
  await waitFor(async () =>
    expect((await host.ask('rows')).properties).toMatchObject([
      { name: 'Casa del Norte', timezone },
    ]),
  );
});
