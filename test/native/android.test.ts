import { AndroidConfig } from 'expo/config-plugins';
import fs from 'node:fs';

import { getProjectPath, readProjectFile, readPublicConfig } from './prebuiltProject';

const { getMainActivityOrThrow, getMainApplicationMetaDataValue, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';

function readManifest(variant, moduleDirectory = 'android/app') {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    getProjectPath(variant, `${moduleDirectory}/src/main/AndroidManifest.xml`),
  );
}

/** Merges the manifests of the app and its npm dependencies as Gradle does. Maven artifacts are not read. */
async function listMergedPermissions() {
  const { dependencies } = JSON.parse(readProjectFile('default', 'package.json'));
  const libraryDirectories = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android`)
    .filter((directory) =>
      fs.existsSync(getProjectPath('default', `${directory}/src/main/AndroidManifest.xml`)),
    );

  const declaredNames = new Set();
  const removedNames = new Set();
  for (const directory of ['android/app', ...libraryDirectories]) {
    const { manifest } = await readManifest('default', directory);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const names = attributes['tools:node'] === 'remove' ? removedNames : declaredNames;
      names.add(attributes['android:name']);
    }
  }
  return [...declaredNames].filter((name) => !removedNames.has(name)).sort();
}

test('declares only the permissions that the app uses', async () => {
  expect(await listMergedPermissions()).toEqual([
    'android.permission.ACCESS_BACKGROUND_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_CALENDAR',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
    'android.permission.WRITE_CALENDAR',
  ]);
});

test.each([
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
])('removes %s, which a Maven dependency declares', async (name) => {
  const { manifest } = await readManifest('default');

  expect(manifest['uses-permission']).toContainEqual({ $: { 'android:name': name, 'tools:node': 'remove' } });
});

test('disables auto backup', async () => {
  const application = getMainApplicationOrThrow(await readManifest('default'));

  expect(application.$['android:allowBackup']).toBe('false');
});

test('opens app:// links', async () => {
  expect(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest('default'))).toContain('app');
});

test('supports portrait only', async () => {
  const activity = getMainActivityOrThrow(await readManifest('default'));

  expect(activity.$['android:screenOrientation']).toBe('portrait');
});

test("gives the recording notification the app's icon", async () => {
  const application = getMainApplicationOrThrow(await readManifest('default'));

  expect(application['meta-data']).toContainEqual({
    $: {
      'android:name': 'expo.modules.location.foreground_service_icon',
      'android:resource': '@drawable/location_foreground_service_icon',
    },
  });
});

test('takes the application id from APP_ID', () => {
  expect(readProjectFile('configured', 'android/app/build.gradle')).toContain(
    "applicationId 'com.example.riding'",
  );
});

describe('without GOOGLE_MAPS_ANDROID_KEY', () => {
  test('writes no key to the manifest', async () => {
    expect(getMainApplicationMetaDataValue(await readManifest('default'), MAPS_KEY_NAME)).toBeNull();
  });

  test('tells the app that it has no key', () => {
    expect(readPublicConfig('default').extra.hasGoogleMapsKey.android).toBe(false);
  });
});

describe('with GOOGLE_MAPS_ANDROID_KEY', () => {
  test('writes the key to the manifest', async () => {
    expect(getMainApplicationMetaDataValue(await readManifest('configured'), MAPS_KEY_NAME)).toBe(
      'android-test-key',
    );
  });

  test('tells the app that it has a key', () => {
    expect(readPublicConfig('configured').extra.hasGoogleMapsKey.android).toBe(true);
  });
});
