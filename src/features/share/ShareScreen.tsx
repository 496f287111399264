import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { isStorageFullError } from '@/domain/errors';
import type { Ride } from '@/domain/ride/ride';
import type { RideTrack } from '@/services/rides/RideService';
import { Button } from '@/ui/controls/Button';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { Banner } from '@/ui/feedback/Banner';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { StackScreen } from '@/ui/layout/StackScreen';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

import { useNativeViews, useServices } from '../common/AppEnvironment';
import { useStable } from '../common/baseQueries';
import { QueryFallback } from '../common/feedback/QueryFallback';
import { navigateBack } from '../common/navigateBack';
import { RideLoader } from '../common/rides/RideLoader';
import { useRideTrack } from '../common/rides/rideQueries';
import { useAction } from '../common/useAction';
import { getPictureContent } from './pictureContent';
import { RidePicture } from './RidePicture';

const SCREEN_TITLE = 'Share ride';
const MAX_PICTURE_WIDTH = 420;
/** Keeps the route switch in view under the picture on a short screen. */
const MAX_PICTURE_WIDTH_PER_HEIGHT = 0.43;

export function ShareScreen(): ReactNode {
  return <RideLoader>{(ride) => <TrackLoader ride={ride} />}</RideLoader>;
}

function TrackLoader({ ride }: { ride: Ride }): ReactNode {
  const query = useRideTrack(ride.id);
  if (query.data) return <ShareOptions ride={ride} track={query.data} />;
  return (
    <StackScreen title={SCREEN_TITLE} onBack={navigateBack}>
      <QueryFallback query={query} errorTitle="This ride didn’t load" />
    </StackScreen>
  );
}

function describeShareFailure(error: Error): string {
  return isStorageFullError(error)
    ? 'Your phone’s storage is full, so nothing was shared. Free up some space, then try again.'
    : 'That couldn’t be shared. Your ride is safe. Try again.';
}

function ShareOptions({ ride, track }: { ride: Ride; track: RideTrack }): ReactNode {
  const { rideExporter } = useServices();
  const { captureView } = useNativeViews();
  const content = getPictureContent(ride, useStable(), useFormatter());
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const pictureRef = useRef<View>(null);
  const [hasRoute, setHasRoute] = useState(false);
  const [format, setFormat] = useState<'picture' | 'gpx'>('picture');

  // One action for both formats, since a second export would delete the file of the first.
  const share = useAction(async (chosenFormat: typeof format) => {
    setFormat(chosenFormat);
    if (chosenFormat === 'gpx') return rideExporter.shareGpx(ride.id, content.title);
    if (!pictureRef.current) throw new Error('pictureRef is not attached to a view');
    return rideExporter.sharePicture(ride, content.title, await captureView(pictureRef.current));
  });
  const pictureWidth = Math.floor(
    Math.min(frame.width - 2 * SPACING.lg, frame.height * MAX_PICTURE_WIDTH_PER_HEIGHT, MAX_PICTURE_WIDTH),
  );

  return (
    <StackScreen
      title={SCREEN_TITLE}
      onBack={navigateBack}
      footer={
        <>
          {share.error && <Banner tone="error" message={describeShareFailure(share.error)} />}
          <Button
            label="Share picture"
            icon={Share}
            isBusy={share.isPending && format === 'picture'}
            onPress={() => share.runAction('picture')}
          />
        </>
      }
    >
      <View style={styles.frame}>
        <RidePicture
          ref={pictureRef}
          ride={ride}
          track={track}
          content={content}
          hasRoute={hasRoute}
          width={pictureWidth}
        />
      </View>
      {ride.source !== 'manual' && (
        <ListCard>
          {ride.hasTrack && (
            <SwitchRow
              icon={Route}
              title="Show the route"
              subtitle="It can reveal your yard"
              value={hasRoute}
              onChange={setHasRoute}
            />
          )}
          <ListRow
            icon={FileText}
            title="Export a GPX file"
            subtitle={ride.hasTrack ? 'Exact route, heart rate and notes' : 'Gaits, heart rate and notes'}
            trailing={
              share.isPending && format === 'gpx' ? (
                <ActivityIndicator aria-hidden color={colors.accent} />
              ) : undefined
            }
            onPress={() => share.runAction('gpx')}
          />
        </ListCard>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS.lg, overflow: 'hidden' },
});
