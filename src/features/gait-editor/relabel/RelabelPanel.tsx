import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { summarizeRange } from '@/domain/editing/rangeSummary';
import { MS_PER_SECOND, type TimeRange } from '@/domain/time/duration';
import { Button } from '@/ui/controls/Button';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET } from '@/ui/theme/tokens';

import { RangeEditor } from '../RangeEditor';
import type { RideDraft } from '../useRideDraft';
import { findSegmentAt, getZoomRange } from './selection';
import { SelectionRow } from './SelectionRow';

interface RelabelPanelProps {
  draft: RideDraft;
  selection: TimeRange;
  isGpsExpected: boolean;
  onSelect: (range: TimeRange) => void;
}

export function RelabelPanel({ draft, selection, isGpsExpected, onSelect }: RelabelPanelProps): ReactNode {
  const { segments } = draft.analysis;
  const [zoomRange, setZoomRange] = useState<TimeRange | null>(null);
  const summary = summarizeRange(draft.analysis, selection);

  /** The zoomed timeline follows the selection, but stays still under a dragging finger. */
  function selectAndCenter(range: TimeRange | undefined): void {
    if (!range) return;
    onSelect(range);
    if (zoomRange) setZoomRange(getZoomRange(segments, range));
  }

  function changeRange(range: TimeRange): void {
    const isOutOfView =
      zoomRange !== null &&
      (range.startTimestampMs < zoomRange.startTimestampMs - MS_PER_SECOND ||
        range.endTimestampMs > zoomRange.endTimestampMs + MS_PER_SECOND);
    if (isOutOfView) selectAndCenter(range);
    else onSelect(range);
  }

  return (
    <>
      <RangeEditor
        segments={segments}
        range={selection}
        visibleRange={zoomRange}
        stepMs={MS_PER_SECOND}
        minDurationMs={MS_PER_SECOND}
        isGpsExpected={isGpsExpected}
        onChange={changeRange}
        onDragEnd={() => zoomRange && setZoomRange(getZoomRange(segments, selection))}
        onTap={(timestampMs) => selectAndCenter(findSegmentAt(segments, timestampMs))}
        header={
          <>
            <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.hint}>
              {segments.length > 1 ? 'Tap a part, or drag' : 'Drag to mark a part'}
            </Text>
            <Button
              variant="text"
              size="compact"
              icon={zoomRange ? ZoomOut : ZoomIn}
              label={zoomRange ? 'Zoom out' : 'Zoom in'}
              onPress={() => setZoomRange(zoomRange ? null : getZoomRange(segments, selection))}
              style={styles.zoom}
            />
          </>
        }
      />
      <SelectionRow
        segments={segments}
        selection={selection}
        summary={summary}
        isGpsExpected={isGpsExpected}
        onSelect={selectAndCenter}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flexShrink: 1 },
  zoom: { minHeight: TOUCH_TARGET.compact, gap: 6 },
});
