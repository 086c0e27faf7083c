import { render } from '@testing-library/react-native';

import { createTestDevice } from './createTestDevice';

const NOTIFICATION = { title: 'On duty', body: 'Sharing location' };

let device;

beforeEach(() => {
  device = createTestDevice({ now: 1000 });
});

describe('refuses what a phone refuses', () => {
  test('a move of a missing file', async () => {
    await expect(device.files.moveToDocuments('file:///cache/a.jpg', 'a/b.jpg')).rejects.toThrow(
      'No temporary file',
    );
  });

  test('a crop outside the rotated bitmap', async () => {
    const uri = device.controls.createImage({ width: 400, height: 300 });
    const crop = { originX: 0, originY: 0, width: 400, height: 300 };

    await expect(device.images.renderJpeg(uri, { rotation: 90, crop, quality: 1 })).rejects.toThrow(
      'inside 300x400',
    );
  });

  test('a secure store key with a colon', async () => {
    await expect(device.secureStore.setItem('session:token', 'a')).rejects.toThrow('session:token');
  });

  test('a start of the location service in the background', async () => {
    device.controls.setAppActive(false);

    await expect(device.location.startBackgroundUpdates(NOTIFICATION)).rejects.toThrow(
      'background',
    );
  });

  test('a start of the location service without permission', async () => {
    device.controls.setLocationStatus({ permission: 'DENIED' });

    await expect(device.location.startBackgroundUpdates(NOTIFICATION)).rejects.toThrow(
      'permission',
    );
  });

  test('two active cameras', () => {
    const { BarcodeScanner, PhotoCamera } = device.components;
    const cameras = (
      <>
        <BarcodeScanner isActive onScan={() => {}} />
        <PhotoCamera isActive />
      </>
    );

    expect(() => render(cameras)).toThrow('Two cameras');
  });

  test('a write to a full disk', async () => {
    device.controls.setDiskFull(true);

    await expect(device.files.writeBase64('a/b.png', 'AAAA')).rejects.toThrow('ENOSPC');
  });
});

test('a restart keeps committed rows and rolls back an open transaction', async () => {
  const database = await device.database.open('agent.db');
  await database.execAsync('PRAGMA journal_mode=WAL; CREATE TABLE pings (at INTEGER)');
  await database.runAsync('INSERT INTO pings VALUES (?)', [1799640000000]);
  await database.execAsync('BEGIN IMMEDIATE');
  await database.runAsync('INSERT INTO pings VALUES (?)', [2]);

  const reopened = await device.controls.restart().database.open('agent.db');

  expect(await reopened.getAllAsync('SELECT * FROM pings', [])).toEqual([{ at: 1799640000000 }]);
});

test('advancing the clock runs the due callbacks in order, each at its own time', async () => {
  const callTimes = [];
  const recordTime = () => callTimes.push(device.clock.now());
  [30, 10, 99].forEach((delayMs) => device.clock.schedule(recordTime, delayMs));

  await device.controls.advanceClock(50);

  expect(callTimes).toEqual([1010, 1030]);
});

test('a watcher receives no fix in the background, while the location service does', async () => {
  const onFix = jest.fn();
  const handleFixes = jest.fn();
  device.controls.setBackgroundHandler(handleFixes);
  await device.location.startBackgroundUpdates(NOTIFICATION);
  device.controls.setAppActive(false);
  device.location.watch({ intervalMs: 1000 }, onFix);

  await device.controls.emitFix({ lat: 13 });

  expect(onFix).not.toHaveBeenCalled();
  expect(handleFixes).toHaveBeenCalledWith([expect.objectContaining({ lat: 13, timestamp: 1000 })]);
});
