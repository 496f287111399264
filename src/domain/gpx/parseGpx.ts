import { GpxError } from './GpxError';
import { findChildren, findChildText, parseGpxRoot, type XmlElement } from './gpxXml';
import { readGpxPoint, type GpxPoint } from './readGpxPoint';
import { readRideExtension, type RideExtension } from './rideExtension';

const LATEST_GPX_VERSION = 1.1;

export interface GpxTrack {
  name: string | null;
  description: string | null;
  /** In file order, with invalid points included. */
  segments: GpxPoint[][];
  extension: RideExtension | null;
}

function readTrack(track: XmlElement): GpxTrack {
  // Some apps omit `trkseg` and put the points directly in the track.
  const pointParents = [track, ...findChildren(track, 'trkseg')];
  return {
    name: findChildText(track, 'name'),
    description: findChildText(track, 'desc'),
    segments: pointParents.map((parent) => findChildren(parent, 'trkpt').map(readGpxPoint)),
    extension: readRideExtension(track),
  };
}

/** Reads GPX 1.0 and 1.1, schema-valid or not. Returns at least one track, or throws a `GpxError`. */
export function parseGpx(text: string): GpxTrack[] {
  const root = parseGpxRoot(text);
  if (Number(root.attributes.version) > LATEST_GPX_VERSION) throw new GpxError('newerGpxVersion');

  const tracks = findChildren(root, 'trk').map(readTrack);
  if (tracks.length > 0) return tracks;
  throw new GpxError(findChildren(root, 'rte').length > 0 ? 'plannedRoute' : 'noTracks');
}
