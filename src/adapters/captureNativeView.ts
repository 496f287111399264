import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function captureNativeView(view: View): Promise<string> {
  const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS returns a path, and Android a URI.
  return location.startsWith('/') ? `file://${location}` : location;
}
