/** Why a whole file cannot be read. */
export type GpxFileProblem =
  | 'empty'
  | 'notGpx'
  | 'utf16'
  | 'truncated'
  | 'malformed'
  | 'newerGpxVersion'
  | 'newerAppVersion'
  | 'plannedRoute'
  | 'noTracks';

/** Why one track of a readable file is not a ride. */
export type GpxTrackProblem = 'noTimes' | 'tooFewPoints';

export class GpxError extends Error {
  constructor(
    readonly problem: GpxFileProblem,
    options?: ErrorOptions,
  ) {
    super(`GPX text was refused with problem=${problem}`, options);
    this.name = 'GpxError';
  }
}
