import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { Button } from '@/ui/controls/Button';
import { Banner } from '@/ui/feedback/Banner';
import { StackScreen } from '@/ui/layout/StackScreen';
import { Text } from '@/ui/Text';

import { useServices } from '../common/AppEnvironment';
import { navigateBack } from '../common/navigateBack';
import { PageIntroduction } from '../common/PageIntroduction';
import { useAction } from '../common/useAction';
import { WatchBenefits } from './premium/WatchBenefits';
import { useLinkWatch } from './useLinkWatch';
import { isLinkedStatus, useWatchStatus, WATCH_STATUS_TEXTS } from './watchStatus';

export function WatchScreen(): ReactNode {
  const { watch } = useServices();
  const status = useWatchStatus();
  const { requestLink, isPending, feedback } = useLinkWatch();
  const unlink = useAction(() => watch.unlinkWatch());
  const { title, message } = WATCH_STATUS_TEXTS[status];

  const footer = status === 'notLinked' && (
    <Button label="Link watch" icon={Watch} isBusy={isPending} onPress={requestLink} />
  );
  return (
    <StackScreen title="Apple Watch" onBack={navigateBack} footer={footer}>
      <PageIntroduction illustration="watch" title={title} message={message} />
      {feedback}
      <WatchBenefits />
      {isLinkedStatus(status) && (
        <>
          <Text variant="secondary" color="textSecondary">
            To start GPS from your wrist, set this app’s location access to Always. Otherwise your phone asks
            you to open the app once the ride has begun.
          </Text>
          {unlink.error && (
            <Banner
              tone="error"
              message="Your watch is still linked. Check that your phone has free space, then try again."
            />
          )}
          <Button label="Unlink watch" variant="destructive" onPress={() => unlink.runAction()} />
        </>
      )}
    </StackScreen>
  );
}
