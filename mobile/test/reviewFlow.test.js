// Review and evidence as a phone renders them, and files on their way to its share sheet.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { turnoverItemIdFor } from '@rental-checklist/core';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Alert } from 'react-native';
import sharp from 'sharp';
import App from '../App';
import { navigationRef } from '../src/navigation/NotificationOpener';
import { engine, store } from '../src/store';
import * as actions from '../src/store/actions';
import { selectAccount } from '../src/sync/state';
import { disk } from './device/disk';
import { startHost } from './host';
import { press } from './steps';

const [propertyId, roomId, itemId, turnoverId] = Array.from({ length: 4 }, actions.newId);

// A host who cleans the property alone.
const cleanAndSubmit = async () => {
  const capturedAt = new Date().toISOString();
  const cleanerId = selectAccount(store.getState()).member.id;
  await actions.performAll([
    ['property.save', { id: propertyId, name: 'Casa São João', timezone: 'Europe/Lisbon' }],
    ['room.save', { id: roomId, propertyId, name: 'Bathroom', sortOrder: 0 }],
    ['item.save', { id: itemId, roomId, title: 'Towels', photoRequired: true, sortOrder: 0 }],
    ['turnover.create', { id: turnoverId, propertyId, cleanerId, dueAt: capturedAt }],
    ['turnover.open', { id: turnoverId, round: 1 }],
  ]);
  const shot = join(disk.cache, 'shot.jpg');
  await sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } }).toFile(
    shot,
  );
  const target = { turnoverItemId: turnoverItemIdFor(turnoverId, itemId), round: 1 };
  await actions.takePhoto({ uri: disk.uriOf(shot), capturedAt, purpose: 'result', place: target });
  await actions.perform('turnover.submit', { id: turnoverId, round: 1 });
  await actions.syncNow();
};

let host;
beforeAll(async () => {
  host = await startHost();
  await engine.start();
  await actions.setServerUrl((await host.ask('signInDetails')).url);
  await actions.signUp({ email: 'ana@example.com', password: 'correct horse', displayName: 'Ana' });
  await actions.createWorkspace('Riverside Stays');
  await cleanAndSubmit();
});
afterAll(async () => {
  await engine.stop();
  await host.stop();
});
afterEach(() => {
  jest.restoreAllMocks();
  shareAsync.mockClear();
});

const shareBy = async (name) => {
  shareAsync.mockClear();
  await press(name);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri, { mimeType }]] = shareAsync.mock.calls;
  const path = disk.pathOf(uri);
  return { name: basename(path), mimeType, bytes: readFileSync(path) };
};

test('a host zooms, flags, approves, verifies and shares', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((title, message, [, agree]) => agree.onPress());
  render(<App />);
  await screen.findByText('To review');
  await act(async () => navigationRef.navigate('TurnoverReview', { turnoverId }));
  await press('Enlarge: Result: Towels');
  await screen.findByRole('button', { name: 'Zoom in' });
  await press('Close');
  await press('Flag: Towels');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Stain on towel');
  await press('Flag item');
  await screen.findByText('Flagged by Ana');
  await press('Approve');
  await screen.findByText('Sealed');

  await press('View evidence');
  await screen.findByText('The same person cleaned and reviewed this turnover.');
  await press('Verify');
  await screen.findByText('Everything is intact');
  await press('Close');

  const photo = await shareBy('Share this photo');
  expect(photo.mimeType).toBe('image/jpeg');
  expect(photo.name).toMatch(/^Casa-São-João_Towels_[\d_-]+UTC\+0[01]00\.jpg$/);
  const fingerprint = createHash('sha256').update(photo.bytes).digest('hex');
  expect(screen.getByText(`${fingerprint.slice(0, 16)}…`)).toBeOnTheScreen();

  await press('Share');
  const report = await shareBy('Full report (PDF)');
  expect([report.mimeType, report.bytes.toString('latin1', 0, 4)]).toEqual([
    'application/pdf',
    '%PDF',
  ]);
  expect((await shareBy('Full set (ZIP)')).name).toMatch(/_evidence\.zip$/);
});
