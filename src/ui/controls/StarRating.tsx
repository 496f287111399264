import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

const RATINGS = [1, 2, 3, 4, 5];

interface StarRatingProps {
  value: number | null;
  /** Makes the stars an input. Pressing the current rating clears it. */
  onChange?: (value: number | null) => void;
}

export function StarRating({ value, onChange }: StarRatingProps): ReactElement {
  const { colors } = useTheme();

  function renderStar(rating: number, size: number): ReactElement {
    const fill = rating <= (value ?? 0) ? colors.accent : 'none';
    return <Star key={rating} size={size} color={colors.accent} fill={fill} strokeWidth={1.7} />;
  }

  if (!onChange) {
    return (
      <View
        accessible
        role="img"
        aria-label={value === null ? 'Not rated' : `Rated ${value} out of 5`}
        style={styles.row}
      >
        {RATINGS.map((rating) => renderStar(rating, 20))}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.row}>
      {RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          aria-label={rating === 1 ? '1 star' : `${rating} stars`}
          aria-checked={rating === value}
          onPress={() => onChange(rating === value ? null : rating)}
          style={styles.button}
        >
          {renderStar(rating, 34)}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  button: {
    width: TOUCH_TARGET.regular,
    height: TOUCH_TARGET.regular,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
