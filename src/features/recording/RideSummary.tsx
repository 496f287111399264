import type { ReactNode } from 'react';

import type { RecordingStatus } from '@/domain/ride/live/recordingStatus';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Metric, MetricRow } from '@/ui/metric/Metric';

/** What the open ride holds so far. */
export function RideSummary({ status }: { status: RecordingStatus }): ReactNode {
  const formatter = useFormatter();
  return (
    <MetricRow>
      <Metric label="Ride time" value={formatter.getDurationParts(status.rideDurationSec)} />
      {status.distanceM > 0 && (
        <Metric label="Distance" value={formatter.getDistanceParts(status.distanceM)} />
      )}
      <Metric label="Started" value={formatter.formatTime(status.startTimestampMs)} />
    </MetricRow>
  );
}
