import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/ui/illustrations/Illustration';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

const ILLUSTRATION_WIDTH = 132;

interface PageIntroductionProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function PageIntroduction({ illustration, title, message }: PageIntroductionProps): ReactNode {
  return (
    <View style={styles.introduction}>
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
  introduction: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
