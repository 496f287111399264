import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';
import sirv from 'sirv';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');
const SERVER_TIMEOUT_MS = 60_000;

function buildPreview(outputDirectory: string): void {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

async function waitUntilServed(url: string): Promise<void> {
  await expect(() => fetch(url), `No server at PREVIEW_URL=${url}`).toPass({ timeout: SERVER_TIMEOUT_MS });
}

/** Builds the preview, serves it on a free port and sets `PREVIEW_URL`, unless that is set. Returns the teardown. */
export default async function startPreviewServer(): Promise<() => void> {
  if (process.env.PREVIEW_URL) {
    await waitUntilServed(process.env.PREVIEW_URL);
    return () => {};
  }

  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'horse-riding-log-preview-'));
  buildPreview(outputDirectory);
  // `single` answers every route with index.html.
  const server = createServer(sirv(outputDirectory, { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return () => {
    server.close();
    rmSync(outputDirectory, { recursive: true });
  };
}
