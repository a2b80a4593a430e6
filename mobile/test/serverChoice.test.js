// The phone's sign-in screen, where the server is a setting.
import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import preferenceService from '../src/services/preferenceService';
import { engine } from '../src/store';
import { radio } from './device/http';
import { startHost } from './host';
import { button, press } from './steps';

let host;
beforeAll(async () => {
  host = await startHost();
});
afterAll(async () => {
  await engine.stop();
  await host.stop();
});

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

const enterAddress = async (address) => {
  await type('Server address', address);
  await press('Save');
};

test('the server is checked, changed and remembered, and only the last one is called', async () => {
  const { url, email, password } = await host.ask('signInDetails');
  render(<App />);
  await press(/^(Choose your server|Server: )/);
  await enterAddress('not an address');
  await screen.findByText('Enter an address, such as https://checklist.example.com.');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('not an address');

  await enterAddress(' Checklist.Test/ ');
  await press('Server: checklist.test');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('https://checklist.test');

  await enterAddress(url);
  await button(`Server: ${new URL(url).host}`);
  expect(screen.queryByLabelText('Server address')).toBeNull();
  expect(await preferenceService.load()).toMatchObject({ serverUrl: url });

  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
  await screen.findAllByText('Properties');
  expect(new Set(radio.requests.map((request) => new URL(request.url).origin))).toEqual(
    new Set([url]),
  );
});
