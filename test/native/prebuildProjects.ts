import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { REPOSITORY_DIRECTORY, runExpo } from './runExpo';

const ENVIRONMENTS_BY_VARIANT = {
  default: {},
  configured: {
    APP_ID: 'com.example.riding',
    APPLE_TEAM_ID: 'TEAM123456',
    GOOGLE_MAPS_ANDROID_KEY: 'android-test-key',
    GOOGLE_MAPS_IOS_KEY: 'ios-test-key',
  },
};
export type BuildVariant = keyof typeof ENVIRONMENTS_BY_VARIANT;

/** The top-level entries that config plugins read. Prebuild rewrites package.json, so it runs on a copy. */
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'index.ts', 'modules', 'package.json', 'targets'];

async function prebuildProject(projectDirectory: string, environment: object) {
  fs.cpSync(REPOSITORY_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (source) =>
      path.dirname(source) !== REPOSITORY_DIRECTORY || PREBUILD_INPUTS.includes(path.basename(source)),
  });
  fs.symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpo(projectDirectory, ['prebuild', '--no-install'], environment);
  const publicConfig = await runExpo(projectDirectory, ['config', '--type', 'public', '--json'], environment);
  fs.writeFileSync(path.join(projectDirectory, 'public-config.json'), publicConfig);
}

/** Jest's global setup: generates the native projects once, for every test file. */
export default async function prebuildProjects() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'horse-riding-log-native-'));
  process.env.NATIVE_OUTPUT_DIRECTORY = outputDirectory;
  await Promise.all(
    Object.entries(ENVIRONMENTS_BY_VARIANT).map(([variant, environment]) =>
      prebuildProject(path.join(outputDirectory, variant), environment),
    ),
  );
}
