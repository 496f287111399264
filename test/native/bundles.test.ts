import fs from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY, runExpo } from './runExpo';

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

const exportDirectory = path.join(process.env.NATIVE_OUTPUT_DIRECTORY, 'export');

function getBundlePath(platform) {
  const metadata = JSON.parse(fs.readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));
  return path.join(exportDirectory, metadata.fileMetadata[platform].bundle);
}

function listSourcePaths(platform) {
  return JSON.parse(fs.readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources;
}

beforeAll(() =>
  runExpo(REPOSITORY_DIRECTORY, [
    'export',
    ...['--platform', 'ios', '--platform', 'android'],
    ...['--output-dir', exportDirectory, '--source-maps'],
  ]),
);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('is Hermes bytecode', () => {
    expect(fs.readFileSync(getBundlePath(platform)).toString('hex', 0, 8)).toBe(HERMES_MAGIC_HEX);
  });

  test('contains the location task and the routes', () => {
    expect(listSourcePaths(platform)).toEqual(
      expect.arrayContaining(['/src/adapters/location/defineLocationTask.ts', '/src/app/_layout.tsx']),
    );
  });

  test('contains no development or test code', () => {
    const developmentPaths = listSourcePaths(platform).filter((sourcePath) =>
      /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/.test(sourcePath),
    );

    expect(developmentPaths).toEqual([]);
  });
});
