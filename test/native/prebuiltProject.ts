import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';

import type { BuildVariant } from './prebuildProjects';

/** `default` was generated with no environment variable, and `configured` with all of them. */
export function getProjectPath(variant: BuildVariant, relativePath: string) {
  return path.join(process.env.NATIVE_OUTPUT_DIRECTORY, variant, relativePath);
}

export function readProjectFile(variant: BuildVariant, relativePath: string) {
  return fs.readFileSync(getProjectPath(variant, relativePath), 'utf8');
}

export function readProjectPlist(variant: BuildVariant, relativePath: string) {
  return plist.parse(readProjectFile(variant, relativePath));
}

/** Returns the value of `Constants.expoConfig` in that build. */
export function readPublicConfig(variant: BuildVariant) {
  return JSON.parse(readProjectFile(variant, 'public-config.json'));
}
