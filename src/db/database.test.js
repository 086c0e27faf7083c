import { createTestDevice } from '../../dev/testing/createTestDevice';
import { openDatabase } from './database';
import { getProperty, setProperty } from './properties';

const FILE_NAME = 'test.db';

function readProperty(database, key) {
  return database.read((connection) => getProperty(connection, key));
}

test('rolls back every statement of a failed transaction', async () => {
  const database = await openDatabase(createTestDevice(), FILE_NAME);

  const write = database.write(async (transaction) => {
    await setProperty(transaction, 'key', 1);
    throw new Error('Second statement failed');
  });

  await expect(write).rejects.toThrow('Second statement failed');
  expect(await readProperty(database, 'key')).toBeNull();
});

test('isolates overlapping transactions', async () => {
  const database = await openDatabase(createTestDevice(), FILE_NAME);
  const incrementCount = () =>
    database.write(async (transaction) =>
      setProperty(transaction, 'count', (await getProperty(transaction, 'count')) + 1),
    );

  await Promise.all([incrementCount(), incrementCount(), incrementCount()]);

  expect(await readProperty(database, 'count')).toBe(3);
});

test('reopens a migrated file with its data', async () => {
  const device = createTestDevice();
  const database = await openDatabase(device, FILE_NAME);
  await database.write((transaction) => setProperty(transaction, 'key', 1));

  const reopenedDatabase = await openDatabase(device.controls.restart(), FILE_NAME);

  expect(await readProperty(reopenedDatabase, 'key')).toBe(1);
});

test('refuses a file that a newer release has migrated', async () => {
  const device = createTestDevice();
  const connection = await device.database.open(FILE_NAME);
  await connection.execAsync('PRAGMA user_version = 999');

  await expect(openDatabase(device.controls.restart(), FILE_NAME)).rejects.toThrow(
    'user_version=999',
  );
});

test('opens a file again after a full disk has failed its migration', async () => {
  const device = createTestDevice();
  device.controls.setDiskFull(true);
  await expect(openDatabase(device, FILE_NAME)).rejects.toThrow('disk is full');
  device.controls.setDiskFull(false);

  const database = await openDatabase(device, FILE_NAME);

  expect(await readProperty(database, 'key')).toBeNull();
});
