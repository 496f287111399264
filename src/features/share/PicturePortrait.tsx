import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { HorseAndRiderIcon } from '@/ui/icons/HorseIcons';

import { PICTURE_COLORS } from './pictureStyle';

const GLYPH_FRACTION = 0.66;
const PHOTO_FRACTION = 0.92;

/** The horse's photo on a disc, or a horse and rider when it has none. */
export function PicturePortrait({ photoUri, size }: { photoUri: string | null; size: number }): ReactNode {
  const photoSize = size * PHOTO_FRACTION;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: PICTURE_COLORS.disc,
      }}
    >
      {photoUri ? (
        <Image
          source={{ uri: photoUri }}
          accessibilityIgnoresInvertColors
          fadeDuration={0}
          style={{ width: photoSize, height: photoSize, borderRadius: photoSize / 2 }}
        />
      ) : (
        <HorseAndRiderIcon size={size * GLYPH_FRACTION} color={PICTURE_COLORS.text} />
      )}
    </View>
  );
}
