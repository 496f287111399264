import type { Ride } from '../ride/ride';

const MAX_TITLE_LENGTH = 40;
/** White space, control characters, and what a file system or a file URI reserves. */
const UNSAFE_CHARACTERS = /[\s\0-\x1f\x7f"#%&'()*+./:;<=>?[\\\]^`{|}]+/g;

/** "2027-06-09-Biscuit.gpx". */
export function createRideFileName(ride: Ride, title: string, extension: 'gpx' | 'png'): string {
  const words = [...title].slice(0, MAX_TITLE_LENGTH).join('').split(UNSAFE_CHARACTERS);
  return `${[ride.localDate, ...words].filter((word) => word !== '').join('-')}.${extension}`;
}
