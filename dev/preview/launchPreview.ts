import { reloadAppAsync } from 'expo';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { createPreview, PREVIEW_DATABASE_FILE_NAME, type Preview } from './createPreview';
import { waitUntilFilesUnlocked } from './waitUntilFilesUnlocked';

export async function launchPreview(): Promise<Preview> {
  if (Platform.OS === 'web') await waitUntilFilesUnlocked();
  const preview = createPreview();
  if (Platform.OS === 'web') window.addEventListener('pagehide', () => preview.storage.saveFields());
  preview.time.startTicking();
  return preview;
}

/** Ends the JavaScript runtime without notice to the app, and launches the app at its first screen. */
async function relaunchApp(): Promise<never> {
  if (Platform.OS === 'web') window.location.replace('/');
  else await reloadAppAsync();
  // Stays pending, so that the panel is busy until the runtime ends.
  return new Promise(() => {});
}

export async function restartApp({ time }: Preview, deadTimeMs: number): Promise<void> {
  await time.stopUntilLaunch(deadTimeMs);
  await relaunchApp();
}

/** Deletes the database and the fake phone's state, including the clock's offset. */
export async function reinstallApp({ services, storage, time }: Preview): Promise<void> {
  await time.stopUntilLaunch(0);
  await services.context.database.destroy();
  await deleteDatabaseAsync(PREVIEW_DATABASE_FILE_NAME);
  storage.clearFields();
  await relaunchApp();
}
