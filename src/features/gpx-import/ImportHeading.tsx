import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/ui/illustrations/Illustration';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

const ILLUSTRATION_WIDTH = 140;

interface ImportHeadingProps {
  illustration?: IllustrationName;
  title: string;
  message: string;
}

export function ImportHeading({ illustration = 'import', title, message }: ImportHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Illustration name={illustration} width={ILLUSTRATION_WIDTH} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
