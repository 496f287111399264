import type { Gait } from '@/domain/gait/gait';
import type { RecordingStatus } from '@/domain/ride/live/recordingStatus';
import { getGaitLabel } from '@/ui/gait/gaitLabels';

export interface GaitPanelContent {
  title: string;
  caption: string;
  /** `null` gives the neutral fill. */
  gait: Gait | null;
}

export function getGaitPanelContent({
  phase,
  gait,
  manualGait,
  isIndoor,
}: RecordingStatus): GaitPanelContent {
  if (phase === 'paused') return { title: 'Paused', caption: '', gait: null };
  if (gait === 'unknown')
    return { title: isIndoor ? 'Indoor' : getGaitLabel(gait), caption: 'Tap a gait', gait: null };
  return { title: getGaitLabel(gait), caption: manualGait ? 'Set by you' : 'Auto', gait };
}
