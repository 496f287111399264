import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

// docs/building.md describes each variable and each permission. An empty variable counts as unset.
const APP_ID = process.env.APP_ID || 'app.horseridinglog';
const APPLE_TEAM_ID = process.env.APPLE_TEAM_ID || undefined;
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY || undefined;
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;

// Expo does not compile the imports of this file, so test/native compares these with the tokens of src/ui.
const LIGHT_BACKGROUND_COLOR = '#F7F4EE';
const DARK_BACKGROUND_COLOR = '#14130F';
const ACCENT_COLOR = '#1F4D3A';

const NOTIFICATION_ICON = './assets/notification-icon.png';

const PERMISSION_TEXTS = {
  location: 'Your location is used to draw the route of your ride and work out its distance and gaits.',
  backgroundLocation:
    'This lets a ride keep recording with your phone in your pocket, and start from your watch. Your location is only recorded during a ride.',
  calendar: 'Lessons you choose are added to your calendar, and kept up to date when you change them.',
  faceId: 'Face ID unlocks your riding log.',
  readHealth: 'Your heart rate and calories are recorded with your ride.',
  saveHealth: 'Each ride with your watch is saved to Health as a workout.',
  readPhotos: 'Choose photos of your horses and your rides.',
  savePhotos: 'Save a picture of your ride to your photos.',
};

/** Libraries and the project template declare these, but the app never uses them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push messages, launcher badges and the install referrer, from the dependencies of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-notifications always adds the push entitlement, but every reminder is a local notification. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** expo-task-manager always adds the `fetch` background mode, but the only task is the location task. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (infoPlist) => {
    const modes = infoPlist.modResults.UIBackgroundModes as string[];
    infoPlist.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return infoPlist;
  });

const appConfig: ExpoConfig = {
  name: 'Horse Riding Log',
  slug: 'horse-riding-log',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  scheme: 'app',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLOR,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    // The phone needs HealthKit to launch the watch app.
    entitlements: { 'com.apple.developer.healthkit': true },
    infoPlist: {
      NSHealthShareUsageDescription: PERMISSION_TEXTS.readHealth,
      NSHealthUpdateUsageDescription: PERMISSION_TEXTS.saveHealth,
      NSPhotoLibraryAddUsageDescription: PERMISSION_TEXTS.savePhotos,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    permissions: [
      // expo-task-manager persists its jobs. Without this permission the first fix crashes the process.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    '@bacons/apple-targets',
    'expo-router',
    'expo-localization',
    'expo-sqlite',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.backgroundLocation,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-calendar', { calendarPermission: PERMISSION_TEXTS.calendar, remindersPermission: false }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: ACCENT_COLOR }],
    ['expo-local-authentication', { faceIDPermission: PERMISSION_TEXTS.faceId }],
    ['expo-secure-store', { faceIDPermission: PERMISSION_TEXTS.faceId, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      { photosPermission: PERMISSION_TEXTS.readPhotos, cameraPermission: false, microphonePermission: false },
    ],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY, androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY },
    ],
  ],
  extra: {
    hasGoogleMapsKey: {
      ios: GOOGLE_MAPS_IOS_KEY !== undefined,
      android: GOOGLE_MAPS_ANDROID_KEY !== undefined,
    },
  },
};

// Mods run in reverse order of registration, so these two run after every library's plugin.
export default withoutPushEntitlement(withoutBackgroundFetch(appConfig));
