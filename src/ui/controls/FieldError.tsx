import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../feedback/useAnnouncement';
import { Icon } from '../icons/Icon';
import { Text } from '../Text';

/** The validation message under an input. */
export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} size={16} color="error" />
      </View>
      <Text role="alert" variant="secondary" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
