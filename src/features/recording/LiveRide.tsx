import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { RecordingStatus } from '@/domain/ride/live/recordingStatus';
import { Banner } from '@/ui/feedback/Banner';
import { Screen } from '@/ui/layout/Screen';
import { useIsCompactWindow } from '@/ui/layout/useIsCompactWindow';
import { SPACING } from '@/ui/theme/tokens';

import { LocationProblemBanner } from '../common/feedback/LocationProblemBanner';
import { FinishSheet } from './FinishSheet';
import { GaitControls } from './GaitControls';
import { GaitPanel } from './GaitPanel';
import { getGaitPanelContent } from './gaitPanelContent';
import { LiveFigures } from './LiveFigures';
import { LiveMap } from './LiveMap';
import { RecordingHeader } from './RecordingHeader';
import { RideButtons } from './RideButtons';
import { UnlockButton } from './UnlockButton';
import { useTouchLock } from './useTouchLock';

/** A ride that is recording or paused. Its memoized children take primitives, so a fix renders only what changed. */
export function LiveRide({ status }: { status: RecordingStatus }): ReactNode {
  const { isIndoor, locationProblem } = status;
  const { isLocked, lockScreen, unlockScreen } = useTouchLock();
  const [isFinishing, setIsFinishing] = useState(false);
  const openFinishSheet = useCallback(() => setIsFinishing(true), []);
  const isCompact = useIsCompactWindow();
  const hasTrack = status.distanceM > 0 || (!isIndoor && locationProblem === null);

  // A compact window has these under the gait buttons, so that the buttons need no scrolling.
  const locationContent = (
    <>
      {locationProblem && <LocationProblemBanner problem={locationProblem} />}
      {hasTrack && <LiveMap />}
    </>
  );
  const header = (
    <RecordingHeader
      horseId={status.horseId}
      signal={isIndoor ? 'indoor' : locationProblem ? 'unavailable' : status.gpsQuality}
      isCompact={isCompact}
      isLocked={isLocked}
      onLock={lockScreen}
    />
  );
  const footer = isLocked ? (
    <UnlockButton onUnlock={unlockScreen} />
  ) : (
    <RideButtons isPaused={status.phase === 'paused'} onFinish={openFinishSheet} />
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.content, isLocked && styles.locked]}>
          {status.hasUnsavedData && (
            <Banner
              tone="error"
              title="Your ride isn’t being saved"
              message="It’s still recording and nothing is lost yet. Keep the app running and free up some space."
            />
          )}
          <GaitPanel
            {...getGaitPanelContent(status)}
            isCompact={isCompact}
            isExpanded={!hasTrack && !isCompact && !status.hasUnsavedData}
          />
          <LiveFigures status={status} hasTrack={hasTrack} isCompact={isCompact} />
          {!isCompact && locationContent}
          <GaitControls manualGait={status.manualGait} isIndoor={isIndoor} isDisabled={isLocked} />
          {isCompact && locationContent}
        </View>
      </ScrollView>
      {isFinishing && <FinishSheet status={status} onClose={() => setIsFinishing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: 2 },
  content: { flexGrow: 1, gap: 10 },
  locked: { pointerEvents: 'none' },
});
