import fs from 'node:fs';

/** Jest's global teardown. */
export default function removeOutputDirectory() {
  fs.rmSync(process.env.NATIVE_OUTPUT_DIRECTORY, { recursive: true });
}
