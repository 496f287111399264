import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/ui/illustrations/Illustration';
import { Card } from '@/ui/layout/Card';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

const ILLUSTRATION_WIDTH = 120;

interface IntroductionCardProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function IntroductionCard({ title, message, children }: IntroductionCardProps): ReactNode {
  return (
    <Card>
      <Illustration name="backup" width={ILLUSTRATION_WIDTH} />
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
