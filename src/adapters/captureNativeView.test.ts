import { captureRef } from 'react-native-view-shot';

import { captureNativeView } from './captureNativeView';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each(['/tmp/capture.png', 'file:///tmp/capture.png'])('returns a file URI for %s', async (location) => {
  captureRef.mockResolvedValue(location);

  expect(await captureNativeView({})).toBe('file:///tmp/capture.png');
});
