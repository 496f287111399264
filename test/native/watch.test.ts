import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { LESSON_CATEGORY_ID, START_ACTION_ID } from '@/ports/Notifier';
import { DARK_THEME } from '@/ui/theme/tokens';

import { getProjectPath, readProjectFile, readProjectPlist } from './prebuiltProject';
import { REPOSITORY_DIRECTORY } from './runExpo';

const SWIFT_DIRECTORIES = ['targets/watch', 'modules/watch-link/ios'];
const SYNTAX_ERROR_RULE = '{ id: syntax-error, language: swift, rule: { kind: ERROR } }';

const xcodeProject = readProjectFile('configured', 'ios/HorseRidingLog.xcodeproj/project.pbxproj');
const watchInfoPlist = readProjectPlist('default', 'targets/watch/Info.plist');

function runTool(name: string, toolArguments: string[], input?: string) {
  const toolPath = path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', name);
  return JSON.parse(
    execFileSync(toolPath, toolArguments, { cwd: REPOSITORY_DIRECTORY, encoding: 'utf8', input }),
  );
}

function findSyntaxErrors(swiftSource: string) {
  const matches = runTool(
    'ast-grep',
    ['scan', '--inline-rules', SYNTAX_ERROR_RULE, '--json', '--stdin'],
    swiftSource,
  );
  return matches.map((match) => match.text);
}

function listLinkedModules(platform: string) {
  const { modules } = runTool('expo-modules-autolinking', ['resolve', '--platform', platform, '--json']);
  return modules.map((linkedModule) => linkedModule.packageName);
}

describe('the watch target', () => {
  test('builds for watchOS 10', () => {
    expect(xcodeProject).toMatch(/WATCHOS_DEPLOYMENT_TARGET = "?10(\.0)?"?;/);
  });

  test('is embedded in the phone app', () => {
    expect(xcodeProject).toContain('RidingWatch.app in Embed Watch Content');
  });

  test('has an identifier under APP_ID', () => {
    expect(xcodeProject).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.riding\.watchkitapp"?;/);
  });

  test('names the phone app as its companion', () => {
    expect(xcodeProject).toMatch(/WKCompanionAppBundleIdentifier = "?com\.example\.riding"?;/);
  });

  test('has the HealthKit entitlement', () => {
    const entitlementsPath = xcodeProject.match(/CODE_SIGN_ENTITLEMENTS = "?([^";]*RidingWatch[^";]*)/)[1];

    expect(readProjectPlist('configured', `ios/${entitlementsPath}`)).toEqual({
      'com.apple.developer.healthkit': true,
    });
  });

  test.each(['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'])(
    "has the phone's %s",
    (key) => {
      expect(watchInfoPlist[key]).toBe(readProjectPlist('default', 'ios/HorseRidingLog/Info.plist')[key]);
    },
  );

  test('runs a workout in the background', () => {
    expect(watchInfoPlist.WKBackgroundModes).toEqual(['workout-processing']);
  });

  test('has an icon', () => {
    const iconDirectory = getProjectPath('default', 'targets/watch/Assets.xcassets/AppIcon.appiconset');

    expect(fs.readdirSync(iconDirectory)).toContainEqual(expect.stringMatching(/\.png$/));
  });

  test.each([LESSON_CATEGORY_ID, START_ACTION_ID])('mirrors the notification identifier %s', (id) => {
    expect(readProjectFile('default', 'targets/watch/RidingWatchApp.swift')).toContain(`"${id}"`);
  });

  test.each(['halt', 'walk', 'trot', 'canter'])("shows %s in the dark theme's color", (gait) => {
    expect(readProjectFile('default', 'targets/watch/Palette.swift')).toContain(
      `${gait} = Color(rgb: 0x${DARK_THEME.gaitColors[gait].slice(1)})`,
    );
  });
});

describe('the watch-link module', () => {
  test('is linked on iOS', () => {
    expect(listLinkedModules('apple')).toContain('watch-link');
  });

  test('is not linked on Android', () => {
    expect(listLinkedModules('android')).not.toContain('watch-link');
  });
});

describe('the Swift grammar', () => {
  const swiftPaths = SWIFT_DIRECTORIES.flatMap((directory) =>
    fs
      .readdirSync(getProjectPath('default', directory))
      .filter((fileName) => fileName.endsWith('.swift'))
      .map((fileName) => `${directory}/${fileName}`),
  );

  test.each(swiftPaths)('accepts %s', (swiftPath) => {
    expect(findSyntaxErrors(readProjectFile('default', swiftPath))).toEqual([]);
  });

  test('rejects a syntax error', () => {
    expect(findSyntaxErrors('func start( { let = }')).not.toEqual([]);
  });
});
