import { readProjectFile, readProjectPlist, readPublicConfig } from './prebuiltProject';

const INFO_PLIST_PATH = 'ios/HorseRidingLog/Info.plist';
const ENTITLEMENTS_PATH = 'ios/HorseRidingLog/HorseRidingLog.entitlements';
const XCODE_PROJECT_PATH = 'ios/HorseRidingLog.xcodeproj/project.pbxproj';

const infoPlist = readProjectPlist('default', INFO_PLIST_PATH);
const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

test('declares only the permissions that the app uses', () => {
  expect([...usageKeys].sort()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSFaceIDUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    // A build phase of expo-dev-launcher removes this key from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test("shows no library's default permission text", () => {
  expect(usageKeys.filter((key) => infoPlist[key].includes('$(PRODUCT_NAME)'))).toEqual([]);
});

test('runs in the background for location only', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['location']);
});

test('has no entitlement other than HealthKit', () => {
  expect(Object.keys(readProjectPlist('default', ENTITLEMENTS_PATH))).toEqual([
    'com.apple.developer.healthkit',
  ]);
});

test('is named Horse Riding Log', () => {
  expect(infoPlist.CFBundleDisplayName).toBe('Horse Riding Log');
});

test('opens app:// links', () => {
  expect(infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)).toContain('app');
});

test("follows the system's light or dark appearance", () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test('supports portrait only', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
  ]);
});

test('takes the bundle identifier from APP_ID', () => {
  expect(readProjectFile('configured', XCODE_PROJECT_PATH)).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.riding"?;/,
  );
});

test('takes the development team from APPLE_TEAM_ID', () => {
  expect(readProjectFile('configured', XCODE_PROJECT_PATH)).toMatch(/DEVELOPMENT_TEAM = "?TEAM123456"?;/);
});

describe('without GOOGLE_MAPS_IOS_KEY', () => {
  test('omits the Google Maps pod', () => {
    expect(readProjectFile('default', 'ios/Podfile')).not.toContain('react-native-maps/Google');
  });

  test('tells the app that it has no key', () => {
    expect(readPublicConfig('default').extra.hasGoogleMapsKey.ios).toBe(false);
  });
});

describe('with GOOGLE_MAPS_IOS_KEY', () => {
  test('adds the Google Maps pod', () => {
    expect(readProjectFile('configured', 'ios/Podfile')).toContain('react-native-maps/Google');
  });

  test('passes the key to Google Maps at launch', () => {
    expect(readProjectFile('configured', 'ios/HorseRidingLog/AppDelegate.swift')).toContain(
      'GMSServices.provideAPIKey("ios-test-key")',
    );
  });

  test('tells the app that it has a key', () => {
    expect(readPublicConfig('configured').extra.hasGoogleMapsKey.ios).toBe(true);
  });
});
