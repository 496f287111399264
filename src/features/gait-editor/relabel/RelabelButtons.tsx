import type { ReactNode } from 'react';

import { summarizeRange } from '@/domain/editing/rangeSummary';
import { addRelabel } from '@/domain/editing/rideEdits';
import type { Gait } from '@/domain/gait/gait';
import type { TimeRange } from '@/domain/time/duration';
import { GaitButtons } from '@/ui/gait/GaitButtons';
import { useIsCompactWindow } from '@/ui/layout/useIsCompactWindow';
import { Text } from '@/ui/Text';

import { useServices } from '../../common/AppEnvironment';
import type { RideDraft } from '../useRideDraft';

interface RelabelButtonsProps {
  draft: RideDraft;
  selection: TimeRange;
  onSelect: (range: TimeRange) => void;
}

/** Shows the gait of `selection`, and changes it. Choosing the same gait confirms it, as a label to learn from. */
export function RelabelButtons({ draft, selection, onSelect }: RelabelButtonsProps): ReactNode {
  const { haptics } = useServices().context;
  const isCompact = useIsCompactWindow();
  const { gait: currentGait } = summarizeRange(draft.analysis, selection);

  function relabelSelection(gait: Gait): void {
    // The default selection is the first segment, which would grow when it merges with its neighbor.
    onSelect(selection);
    draft.changeEdits({ relabels: addRelabel(draft.edits.relabels, { ...selection, gait }) });
    haptics.playFeedback('selection');
  }

  return (
    <>
      {!isCompact && (
        <Text variant="label" color="textSecondary">
          This part was
        </Text>
      )}
      <GaitButtons
        selectedGait={currentGait === 'unknown' ? null : currentGait}
        onSelect={relabelSelection}
      />
    </>
  );
}
