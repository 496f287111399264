import { MAX_GPX_FILE_SIZE_MB, type ImportProblem } from './importReport';

export const IMPORT_PROBLEM_MESSAGES: Record<ImportProblem, string> = {
  empty: 'The file is empty. Export it again.',
  notGpx: 'This isn’t a GPX file. Export the ride as GPX, or unzip the file first if it is a .zip or .gz.',
  utf16: 'The file was saved as UTF-16 text. Export it again, or save it as UTF-8.',
  truncated: 'The file is cut short, perhaps by an unfinished download. Export it again.',
  malformed: 'The file is damaged. Export it again.',
  newerGpxVersion: 'The file uses a newer version of GPX. Export it as GPX 1.1.',
  newerAppVersion: 'The file comes from a newer version of this app. Update the app, then try again.',
  plannedRoute: 'This is a planned route, not a recorded ride. Export the ride itself.',
  noTracks: 'The file has no recorded track in it. Export the ride itself.',
  noTimes: 'The track has no usable times, so it may be a planned route. Export the recorded ride.',
  tooFewPoints: 'The track has fewer than two GPS points.',
  tooLarge: `The file is over the ${MAX_GPX_FILE_SIZE_MB} MB limit. Export one ride per file, or unzip the file first if it is a .zip.`,
  unreadable: 'The file couldn’t be opened. If it is in cloud storage, download it first.',
  storageFull: 'Your phone’s storage is full. Free up some space, then import the file again.',
  saveFailed: 'The file’s rides couldn’t be saved. Nothing has changed. Try again.',
};
