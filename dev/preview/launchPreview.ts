import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

import { createPreview, type Preview } from './createPreview';
import { waitUntilFilesUnlocked } from './waitUntilFilesUnlocked';

export async function launchPreview(): Promise<Preview> {
  if (Platform.OS === 'web') await waitUntilFilesUnlocked();
  const preview = createPreview();
  if (Platform.OS === 'web') window.addEventListener('pagehide', () => preview.storage.saveFields());
  preview.time.startTicking();
  return preview;
}

/** Ends the JavaScript runtime without notice to the app, and launches it `deadTimeMs` later at its first screen. */
export async function restartPreview(preview: Preview, deadTimeMs: number): Promise<void> {
  await preview.time.stopUntilLaunch(deadTimeMs);
  if (Platform.OS === 'web') window.location.replace('/');
  else await reloadAppAsync();
  // Stays pending, so that the panel is busy until the runtime ends.
  await new Promise(() => {});
}
