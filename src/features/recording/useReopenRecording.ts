import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../common/AppEnvironment';

/** For the tabs' layout: a launch with an open ride shows that ride, unless a deep link opened another screen. */
export function useReopenRecording(): void {
  const { recorder } = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    if (recorder.status.getSnapshot() && navigation.isFocused()) router.navigate('/recording');
  }, [recorder, navigation]);
}
