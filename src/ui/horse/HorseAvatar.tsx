import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { HorseIcon } from '../icons/HorseIcons';
import { Text } from '../Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { findCoatColors } from './coatColors';

interface HorseAvatarProps {
  /** `null` draws a neutral horse glyph, for no horse or a deleted one. */
  name: string | null;
  /** Free text, such as "Bay" or "dapple grey". */
  coatColor?: string | null;
  photoUri?: string | null;
  size?: number;
}

/** Decorative: the horse's name is always written beside it. */
export function HorseAvatar({ name, coatColor, photoUri, size = 40 }: HorseAvatarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const dimensions = { width: size, height: size };

  if (photoUri) {
    return (
      <View aria-hidden style={[styles.disc, dimensions]}>
        <Image source={{ uri: photoUri }} accessibilityIgnoresInvertColors style={dimensions} />
      </View>
    );
  }
  if (name === null) {
    return (
      <View aria-hidden style={[styles.disc, dimensions]}>
        <HorseIcon size={size * 0.55} color={colors.textSecondary} />
      </View>
    );
  }
  const coat = findCoatColors(coatColor ?? '') ?? { fill: colors.accent, content: colors.onAccent };
  // Destructuring iterates by code point, which keeps a surrogate pair whole.
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.disc, dimensions, { backgroundColor: coat.fill }]}>
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ color: coat.content, fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
    // Keeps a black coat visible on the dark background.
    boxShadow: `0 0 0 1px ${colors.border}`,
    overflow: 'hidden',
  },
}));
