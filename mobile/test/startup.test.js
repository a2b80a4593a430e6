import { randomUUID } from 'node:crypto';
import { render, screen, waitFor } from '@testing-library/react-native';
import App from '../App';
import preferenceService from '../src/services/preferenceService';
import { engine } from '../src/store';
import * as sqlite from './device/sqlite';
import { press } from './steps';

afterAll(() => engine.stop());

test('Retry after a failed start takes a new connection, at whichever step it failed', async () => {
  const user = { id: randomUUID(), email: 'carla@example.com' };
  await preferenceService.save({ serverUrl: 'https://server.invalid', user });
  const { openDatabaseAsync } = sqlite;
  const failures = [];
  const failingAt = (method, statement) => async (name) => {
    const connection = await openDatabaseAsync(name);
    const sound = connection[method];
    connection[method] = async (text, params) => {
      if (!statement.test(text)) return sound(text, params);
      failures.push(method);
      throw new Error('disk I/O error');
    };
    return connection;
  };
  jest
    .spyOn(sqlite, 'openDatabaseAsync')
    .mockImplementationOnce(failingAt('execAsync', /journal_mode/))
    .mockImplementationOnce(failingAt('getAllAsync', /FROM workspaces/));

  render(<App />);
  await screen.findByText('The app cannot open its storage');
  await press('Retry');
  await waitFor(() => expect(failures).toEqual(['execAsync', 'getAllAsync']));
  await press('Retry');
  // The keychain holds no token, so a start that works ends here, without a request.
  await screen.findByRole('button', { name: 'Sign in' });
});
