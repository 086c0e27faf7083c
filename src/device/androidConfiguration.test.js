import { execFileSync } from 'node:child_process';

import createConfig from '../../app.config';

const RELEASE_URL = 'https://doorstamp.example.com';

function readManifest(environment) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_NO_DOTENV: '1', GOOGLE_MAPS_API_KEY: '', ...environment },
  });
  const { manifest } = JSON.parse(output)._internal.modResults.android.manifest;
  const [application] = manifest.application;
  const getPermissionNames = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  return {
    permissions: getPermissionNames(false),
    removedPermissions: getPermissionNames(true),
    application: application.$,
    activity: application.activity[0].$,
    metadata: Object.fromEntries(application['meta-data'].map(({ $ }) => [$['android:name'], $])),
  };
}

describe('the manifest of a release build without a Maps key', () => {
  let manifest;
  beforeAll(() => {
    manifest = readManifest({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: RELEASE_URL });
  });

  test('declares exactly the permissions that the app needs', () => {
    expect(manifest.permissions).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('removes the unused permissions of the template and the libraries', () => {
    expect(manifest.removedPermissions).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['allowBackup', 'usesCleartextTraffic', 'enableOnBackInvokedCallback'])(
    'disables %s',
    (attribute) => {
      expect(manifest.application[`android:${attribute}`]).toBe('false');
    },
  );

  test('allows both orientations', () => {
    expect(manifest.activity['android:screenOrientation']).toBe('unspecified');
  });

  test('gives the location service a notification icon', () => {
    expect(manifest.metadata).toHaveProperty(['expo.modules.location.foreground_service_icon']);
  });

  test('holds no placeholder Maps key', () => {
    expect(manifest.metadata).not.toHaveProperty(['com.google.android.geo.API_KEY']);
  });
});

describe('the manifest of a development build with an http server and a Maps key', () => {
  let manifest;
  beforeAll(() => {
    manifest = readManifest({
      NODE_ENV: 'development',
      EXPO_PUBLIC_API_URL: 'http://localhost:8000',
      GOOGLE_MAPS_API_KEY: 'maps-key',
    });
  });

  test('allows cleartext traffic', () => {
    expect(manifest.application['android:usesCleartextTraffic']).toBe('true');
  });

  test('holds the Maps key', () => {
    expect(manifest.metadata['com.google.android.geo.API_KEY']['android:value']).toBe('maps-key');
  });
});

describe('the API address', () => {
  function createReleaseConfig(apiUrl) {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });
    return createConfig();
  }

  afterEach(() => jest.restoreAllMocks());

  test.each([
    undefined,
    'doorstamp.example.com',
    'http://doorstamp.example.com',
    'https://user:secret@doorstamp.example.com',
    `${RELEASE_URL}?hub=BLR`,
  ])('%s is refused in a release build', (apiUrl) => {
    expect(() => createReleaseConfig(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  });

  test('keeps its path and loses a trailing slash', () => {
    expect(createReleaseConfig(`${RELEASE_URL}/api/`).extra.apiUrl).toBe(`${RELEASE_URL}/api`);
  });

  test('must be set before the app starts', () => {
    jest.doMock('expo-constants', () => ({ expoConfig: { extra: {} } }));

    expect(() => require('./buildSettings')).toThrow('EXPO_PUBLIC_API_URL is not set');
  });
});
