import { simulateRide } from './simulateRide';

/** A simulated ride as a sports watch exports it, with elevation and heart rate at each point. */
export function simulateGpx(options: Parameters<typeof simulateRide>[0]): string {
  const points = simulateRide(options).fixes.map(
    ({ latitude, longitude, timestampMs, speedMps }) => `
      <trkpt lat="${latitude.toFixed(7)}" lon="${longitude.toFixed(7)}">
        <ele>41.2</ele>
        <time>${new Date(timestampMs).toISOString()}</time>
        <extensions>
          <ns3:TrackPointExtension>
            <ns3:hr>${Math.round(95 + 10 * (speedMps ?? 0))}</ns3:hr>
          </ns3:TrackPointExtension>
        </extensions>
      </trkpt>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Simulation" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:ns3="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
  <trk>
    <trkseg>${points.join('')}
    </trkseg>
  </trk>
</gpx>
`;
}
