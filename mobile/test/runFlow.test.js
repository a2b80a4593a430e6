// The whole app, through its native services, on real SQLite and files, against the real server.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Alert, Linking, Modal, Platform } from 'react-native';
import sharp from 'sharp';
import { stampOf } from '../../tests/photos/cases';
import App from '../App';
import { runItemsQuery } from '../src/queries/run';
import imageService from '../src/services/imageService';
import { engine } from '../src/store';
import { discardEntry, syncNow } from '../src/store/actions';
import { readOnce } from '../src/store/readOnce';
import { signInCleaner } from './cleaner';
import { lens, shapeOnShow, VIEWFINDER } from './device/camera';
import { disk } from './device/disk';
import { radio, setOnline } from './device/http';
import { button, press } from './steps';

const host = signInCleaner();
afterEach(async () => {
  jest.restoreAllMocks();
  lens.reset();
  Object.defineProperty(disk, 'freeBytes', { value: 8 * 2 ** 30, writable: true });
  await host.ask('heal');
  await host.ask('cancelTurnovers');
  await act(async () => setOnline(true));
  const { notSent } = await engine.session().vault.db.read(engine.session().readEntries);
  for (const { id } of notSent) await discardEntry(id);
});

let taps = 0;
const shoot = async (title) => {
  await screen.findByRole('heading', { name: title });
  await press('Take photo', { timeStamp: (taps += 1) * 1000 });
};

const finish = async () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation((title, message, [, agree]) => {
    agree.onPress();
  });
  await press('Finish');
  expect(alert.mock.calls[0][0]).toBe('Finish this turnover?');
};

const openTurnover = async (name, titles) => {
  const turnover = await host.ask('schedule', { name, rooms: { Bathroom: titles } });
  render(<App />);
  const [card] = await screen.findAllByRole('button', { name: new RegExp(name) });
  await act(async () => fireEvent.press(card));
  await screen.findByText(`0 of ${titles.length} done`);
  return turnover;
};

const arrivedPhotos = async (turnover, count) => {
  let arrived;
  await waitFor(async () => {
    const { photos } = await host.ask('rows');
    arrived = photos.filter((photo) => photo.turnoverId === turnover.id && photo.uploadedAt);
    expect(arrived).toHaveLength(count);
  });
  return arrived;
};

const photoFolder = () =>
  join(disk.documents, 'photos', readdirSync(join(disk.documents, 'photos'))[0]);

const gate = () => {
  let open;
  return { passed: new Promise((resolve) => (open = resolve)), open };
};

test('a turnover done offline arrives whole, uploaded the way a phone needs', async () => {
  const turnover = await openTurnover('Casa Azul', ['Towels folded', 'Mirror clean']);
  await screen.findByText('Ready offline');
  await act(async () => setOnline(false));
  expect(await button('Finish')).toBeDisabled();

  await press('Take photos');
  await shoot('Towels folded');
  await shoot('Mirror clean');
  await screen.findByText('2 of 2 done');
  await screen.findByLabelText('Your photo: Towels folded');
  await finish();
  await screen.findByText(/^2 photos left to upload/);
  expect((await host.ask('rows')).notifications).toEqual([]);

  await act(async () => setOnline(true));
  await screen.findByText('Sent for review');
  for (const photo of await arrivedPhotos(turnover, 2)) {
    const bytes = Buffer.from(await host.ask('download', photo.id));
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(photo.sha256);
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 1200, height: 1600 });
    expect(new Date(await stampOf(bytes)).toISOString()).toBe(photo.capturedAt);
  }
  const { notifications } = await host.ask('rows');
  expect(notifications).toMatchObject([{ type: 'turnover_submitted', targetId: turnover.id }]);

  const upload = radio.requests.find(({ parts }) => parts);
  expect(upload.timeout).toBeGreaterThanOrEqual(120_000);
  expect(upload.parts.at(-1)).toMatchObject({
    fieldName: 'file',
    type: 'image/jpeg',
    uri: expect.stringContaining(disk.uriOf(disk.documents)),
  });
});

test('a camera that never answers shows as busy, and then gives the shutter back', async () => {
  const turnover = await openTurnover('Casa Verde', ['Towels folded']);
  await press('Take photos');
  lens.hold = new Promise(() => {});
  await shoot('Towels folded');
  await screen.findByRole('button', { name: 'Take photo', busy: true, disabled: true });
  await screen.findByText('No photo was taken. Try again.');
  lens.hold = null;
  await shoot('Towels folded');
  await screen.findByText('1 of 1 done');
  await arrivedPhotos(turnover, 1);
});

test('closing the camera loses neither a shot on its way nor one being compressed', async () => {
  const turnover = await openTurnover('Casa Rosa', ['Towels folded', 'Mirror clean', 'Bin empty']);
  const [compression, camera] = [gate(), gate()];
  const { prepare } = imageService;
  jest.spyOn(imageService, 'prepare').mockImplementation(async (...shot) => {
    await compression.passed;
    return prepare(...shot);
  });

  await press('Take photos');
  await shoot('Towels folded');
  await screen.findByRole('heading', { name: 'Mirror clean' });
  lens.hold = camera.passed;
  await shoot('Mirror clean');
  const tapped = new Date().toISOString();
  await press('Close camera');
  camera.open();
  await screen.findByText('2 of 3 done');
  expect(screen.queryByTestId('camera')).toBeNull();

  compression.open();
  const photos = await arrivedPhotos(turnover, 2);
  expect(photos.every(({ capturedAt }) => capturedAt <= tapped)).toBe(true);
});

test('a slow shot is kept though its turnover is cancelled meanwhile', async () => {
  const turnover = await openTurnover('Casa Lenta', ['Towels folded', 'Mirror clean']);
  await screen.findByText('Ready offline');
  await press('Take photos');
  await act(async () => setOnline(false));
  await host.ask('cancelTurnovers');
  const camera = gate();
  lens.hold = camera.passed;
  await shoot('Towels folded');
  await act(async () => setOnline(true));
  await act(syncNow);
  // A query that began after the cancellation arrived is answered after the screen's own.
  await act(() => readOnce(runItemsQuery, { turnoverId: turnover.id }));
  camera.open();
  await waitFor(() => expect(screen.queryByTestId('camera')).toBeNull());
  await arrivedPhotos(turnover, 1);
});

test('a slow shot does not move the camera from where the cleaner has turned it', async () => {
  const turnover = await openTurnover('Casa Tarda', ['Towels folded', 'Mirror clean', 'Bin empty']);
  const shootSlowly = async (title, meanwhile, progress) => {
    const camera = gate();
    lens.hold = camera.passed;
    await shoot(title);
    await press(meanwhile);
    camera.open();
    await screen.findByText(progress);
  };
  await press('Take photos');
  await shoot('Towels folded');
  await shootSlowly('Mirror clean', /^Retake/, '2/3');
  expect(screen.getByRole('heading', { name: 'Towels folded' })).toBeTruthy();
  await shoot('Towels folded');
  await arrivedPhotos(turnover, 3);
  await screen.findByRole('heading', { name: 'Bin empty' });
});

test('N/A stays with its item when a slow shot moves the camera on', async () => {
  await openTurnover('Casa Nula', ['Towels folded', 'Mirror clean', 'Bin empty']);
  await press('Take photos');
  const camera = gate();
  lens.hold = camera.passed;
  await shoot('Towels folded');
  await press('N/A');
  camera.open();
  await screen.findByText('1/3', { includeHiddenElements: true });
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Towels folded')).toBeTruthy();
});

test('a dark shot is kept and retaken by torch, and a report borrows the one camera', async () => {
  const turnover = await openTurnover('Casa Escura', ['Towels folded']);
  await press('Take photos');
  lens.unlit = true;
  await shoot('Towels folded');
  await press('Retake with torch');
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true);
  lens.unlit = false;

  await press('Report issue');
  await shoot('Wide shot');
  expect(screen.getAllByTestId('camera', { includeHiddenElements: true })).toHaveLength(1);
  await shoot('Close-up');
  await button('Remove: Photo 2');
  await press('Save');
  await shoot('Towels folded');
  await screen.findByText('1 of 1 done');
  const purposes = (await arrivedPhotos(turnover, 4)).map(({ purpose }) => purpose);
  expect(purposes.sort()).toEqual(['issue', 'issue', 'result', 'result']);
});

test('a phone held sideways saves what the viewfinder framed, upright', async () => {
  const turnover = await openTurnover('Casa Larga', ['Towels folded']);
  await press('Take photos');
  const camera = await screen.findByTestId('camera');
  await act(async () => fireEvent(camera, 'layout', { nativeEvent: { layout: VIEWFINDER } }));
  const framed = shapeOnShow(camera.props);
  lens.sideways = true;
  await shoot('Towels folded');

  const [{ id, width, height }] = await arrivedPhotos(turnover, 1);
  expect([width, height]).toEqual([1600, 1200]);
  expect(framed).toBeCloseTo(height / width);
  const topEdge = await sharp(Buffer.from(await host.ask('download', id)))
    .extract({ left: 0, top: 0, width, height: 1 })
    .raw()
    .toBuffer();
  expect(Math.min(...topEdge)).toBeGreaterThan(245);
  // The smallest that is enough: the shutter waits while Android decodes and encodes it.
  if (Platform.OS === 'android') expect(lens.processed).toBe('2048x1536');
});

test('a full phone gives up cached photos for a new one, and then says that it is full', async () => {
  const turnover = await openTurnover('Casa Cheia', ['Towels folded', 'Mirror clean', 'Bin empty']);
  await press('Take photos');
  await shoot('Towels folded');
  const [sent] = await arrivedPhotos(turnover, 1);
  await waitFor(() => expect(engine.store.getState().sync.pendingPhotos).toBe(0));
  const cached = join(photoFolder(), `${sent.id}.jpg`);
  Object.defineProperty(disk, 'freeBytes', { get: () => (existsSync(cached) ? 0 : 2 ** 20) });
  expect(disk.freeBytes).toBe(0);
  await shoot('Mirror clean');
  await arrivedPhotos(turnover, 2);

  Object.defineProperty(disk, 'freeBytes', { get: () => 0 });
  await shoot('Bin empty');
  await screen.findByText('This device is full. Free some space and try again.');
});

test('a photo whose file is gone reopens its item for a retake', async () => {
  const turnover = await openTurnover('Casa Branca', ['Towels folded']);
  await screen.findByText('Ready offline');
  const folder = photoFolder();
  const earlier = readdirSync(folder);
  const added = () => readdirSync(folder).filter((name) => !earlier.includes(name));
  await act(async () => setOnline(false));
  await press('Take photos');
  await shoot('Towels folded');
  await waitFor(() => expect(added()).toEqual([expect.stringMatching(/^[\da-f-]+\.jpg$/)]));
  rmSync(join(folder, added()[0]));

  await act(async () => setOnline(true));
  await screen.findByText('The photo is gone from this device');
  await screen.findByText('0 of 1 done');
  expect(await button('Finish')).toBeDisabled();
  await press('Retake');
  await shoot('Towels folded');
  await screen.findByText('1 of 1 done');
  expect(screen.queryByText('The photo is gone from this device')).toBeNull();
  await arrivedPhotos(turnover, 1);
});

test('a refused upload shows on its item, with Retry', async () => {
  const turnover = await openTurnover('Casa Amarela', ['Towels folded']);
  await screen.findByText('Ready offline');
  await host.ask('refuseUploads', 'forbidden');
  await press('Take photos');
  await shoot('Towels folded');
  await screen.findByText('This photo was not sent');
  await host.ask('heal');
  await press('Retry');
  await arrivedPhotos(turnover, 1);
});

test('low storage holds the start, and a denied camera leads to the settings', async () => {
  disk.freeBytes = 200 * 2 ** 20 - 1;
  lens.allowed = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openTurnover('Casa Preta', ['Towels folded']);
  await screen.findByText('Storage is almost full');
  await press('Start anyway');
  await press('Take photos');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(await button('Take photo')).toBeDisabled();
});

test('Discard on a failed photo asks, deletes its file, and ends the host’s wait', async () => {
  const turnover = await openTurnover('Casa Cinza', ['Towels folded']);
  await screen.findByText('Ready offline');
  await host.ask('refuseUploads', 'forbidden');
  await press('Take photos');
  await shoot('Towels folded');
  await press(/1 not sent/);
  const onServer = async () =>
    (await host.ask('rows')).photos.find((photo) => photo.turnoverId === turnover.id);
  const fileName = `${(await onServer()).id}.jpg`;

  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const discardAndAnswer = async (answer) => {
    await press('Discard');
    const [question, , answers] = alert.mock.lastCall;
    expect(question).toBe('Discard this for good?');
    await act(async () => answers.find(({ text }) => text === answer).onPress());
  };
  await discardAndAnswer('Cancel');
  expect(readdirSync(photoFolder())).toContain(fileName);
  expect(await onServer()).toMatchObject({ lostAt: null });

  await discardAndAnswer('Discard');
  await screen.findByText('Everything is sent');
  expect(readdirSync(photoFolder())).not.toContain(fileName);
  expect(await onServer()).toMatchObject({ uploadedAt: null, lostAt: expect.any(String) });
});

test('an issue’s camera turns with the phone, and keeps a shot though Close came first', async () => {
  const turnover = await openTurnover('Casa Roxa', ['Towels folded']);
  await press('Report issue');
  await press('Camera');
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
  const camera = gate();
  lens.hold = camera.passed;
  await press('Take photo', { timeStamp: 1000 });
  await press('Close camera');
  camera.open();
  await button('Remove: Photo 1');
  await press('Save');
  const [photo] = await arrivedPhotos(turnover, 1);
  const { issues } = await host.ask('rows');
  const reported = issues.filter(({ turnoverId }) => turnoverId === turnover.id);
  expect(reported).toMatchObject([{ photoIds: [photo.id] }]);
});
