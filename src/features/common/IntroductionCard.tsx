import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/ui/illustrations/Illustration';
import { Card } from '@/ui/layout/Card';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

const ILLUSTRATION_WIDTH = 120;

interface IntroductionCardProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function IntroductionCard({
  illustration,
  title,
  message,
  children,
}: IntroductionCardProps): ReactNode {
  return (
    <Card>
      <Illustration name={illustration} width={ILLUSTRATION_WIDTH} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
