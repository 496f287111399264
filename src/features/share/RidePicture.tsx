import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ride } from '@/domain/ride/ride';
import type { RideTrack } from '@/services/rides/RideService';
import { useMeasuredSize } from '@/ui/layout/useMeasuredSize';

import { hasKnownGait } from '../common/rides/rideLabels';
import { useHorsePhoto } from '../common/stable/useHorsePhoto';
import { describePicture, type PictureContent } from './pictureContent';
import { PictureGaits } from './PictureGaits';
import { PicturePortrait } from './PicturePortrait';
import { PictureRoute } from './PictureRoute';
import { PICTURE_COLORS, PICTURE_HEIGHT, PICTURE_MARGIN, PICTURE_WIDTH } from './pictureStyle';
import { PictureText } from './PictureText';

const MAX_SHORT_TITLE_LENGTH = 14;
const MAX_PORTRAIT_SIZE = 210;
const CORNER_PORTRAIT_SIZE = 58;

interface RidePictureProps {
  ref: Ref<View>;
  ride: Ride;
  track: RideTrack;
  content: PictureContent;
  hasRoute: boolean;
  width: number;
}

/** The view that is captured and shared. */
export function RidePicture({ ref, ride, track, content, hasRoute, width }: RidePictureProps): ReactNode {
  const scale = width / PICTURE_WIDTH;
  const photoUri = useHorsePhoto(ride.horseId);
  const [artSize, handleArtLayout] = useMeasuredSize();
  const titleFontSize = content.title.length > MAX_SHORT_TITLE_LENGTH ? 23 : 36;
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={describePicture(content, hasRoute)}
      style={[
        styles.picture,
        {
          width,
          height: PICTURE_HEIGHT * scale,
          gap: 12 * scale,
          padding: PICTURE_MARGIN * scale,
          paddingBottom: 16 * scale,
        },
      ]}
    >
      <View style={[styles.header, { gap: 12 * scale }]}>
        <View style={styles.titles}>
          <PictureText fontSize={12 * scale} isSecondary>
            {content.subtitle}
          </PictureText>
          <PictureText fontSize={titleFontSize * scale} family="serif">
            {content.title}
          </PictureText>
        </View>
        {hasRoute && photoUri && <PicturePortrait photoUri={photoUri} size={CORNER_PORTRAIT_SIZE * scale} />}
      </View>

      <View onLayout={handleArtLayout} style={styles.art}>
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          {hasRoute ? (
            <PictureRoute lines={track.routeLines} size={artSize} scale={scale} />
          ) : (
            <PicturePortrait photoUri={photoUri} size={Math.min(artSize.height, MAX_PORTRAIT_SIZE * scale)} />
          )}
        </View>
      </View>

      <View style={styles.figures}>
        {content.figures.map(({ label, parts }) => (
          <View key={label}>
            <PictureText fontSize={10 * scale} isSecondary style={styles.label}>
              {label}
            </PictureText>
            <View style={[styles.parts, { gap: 3 * scale }]}>
              {parts.flatMap(({ value, unit }) => [
                <PictureText key={`${unit}-value`} fontSize={26 * scale} family="bold">
                  {value}
                </PictureText>,
                unit && (
                  <PictureText key={unit} fontSize={12 * scale} isSecondary>
                    {unit}
                  </PictureText>
                ),
              ])}
            </View>
          </View>
        ))}
      </View>

      {hasKnownGait(ride) && <PictureGaits ride={ride} segments={track.analysis.segments} scale={scale} />}

      <PictureText fontSize={11 * scale} family="serif" isSecondary style={styles.signature}>
        Horse Riding Log
      </PictureText>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: PICTURE_COLORS.background },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  titles: { flex: 1 },
  art: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
  label: { textTransform: 'uppercase' },
  parts: { flexDirection: 'row', alignItems: 'baseline' },
  signature: { textAlign: 'right' },
});
