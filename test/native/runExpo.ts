import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** Keeps the developer's own keys and identifiers out of the results. */
const BASE_ENVIRONMENT = {
  APP_ID: '',
  APPLE_TEAM_ID: '',
  GOOGLE_MAPS_ANDROID_KEY: '',
  GOOGLE_MAPS_IOS_KEY: '',
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Jest sets `test`, which changes the output of babel-preset-expo.
  NODE_ENV: 'production',
} as const;

/** Runs the Expo CLI and returns its standard output. Rejects when the exit code is not 0. */
export async function runExpo(directory: string, cliArguments: string[], environment = {}) {
  const { stdout } = await promisify(execFile)('npx', ['--no', 'expo', ...cliArguments], {
    cwd: directory,
    env: { ...process.env, ...BASE_ENVIRONMENT, ...environment },
  });
  return stdout;
}
