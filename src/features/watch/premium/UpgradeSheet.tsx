import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/ui/controls/Button';
import { Banner } from '@/ui/feedback/Banner';
import { Illustration } from '@/ui/illustrations/Illustration';
import { Sheet } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';

import { useServices } from '../../common/AppEnvironment';
import { useSettings } from '../../common/baseQueries';
import { useSnapshot } from '../../common/useSnapshot';
import { PremiumProblemBanner } from './PremiumProblemBanner';
import { usePremiumActions } from './usePremiumActions';
import { WatchBenefits } from './WatchBenefits';

const ILLUSTRATION_WIDTH = 132;
/** Below this window height the benefits need the drawing's space. */
const SHORT_WINDOW_HEIGHT = 700;
const IPHONE_NOTICE = 'Premium is for Apple Watch, which needs an iPhone. It adds nothing on this phone.';

interface UpgradeSheetProps {
  onClose: () => void;
  onLinkWatch: () => void;
}

/** Mount it only while it is open, so that each opening starts without an earlier result. */
export function UpgradeSheet({ onClose, onLinkWatch }: UpgradeSheetProps): ReactNode {
  const { isPremium, isWatchLinked } = useSettings();
  const isSupported = useSnapshot(useServices().watch.linkState) !== 'unsupported';
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { purchase, restore, problem } = usePremiumActions();

  if (isPremium) {
    const canLink = isSupported && !isWatchLinked;
    const footer = (
      <>
        {canLink && <Button label="Link watch" icon={Watch} onPress={onLinkWatch} />}
        <Button
          label={canLink ? 'Not now' : 'Done'}
          variant={canLink ? 'text' : 'primary'}
          onPress={onClose}
        />
      </>
    );
    return (
      <Sheet isOpen title="Premium is unlocked" onClose={onClose} hasCloseButton={false} footer={footer}>
        <Illustration name="watch" width={ILLUSTRATION_WIDTH} />
        <Text color="textSecondary" align="center">
          {isSupported
            ? 'Your Apple Watch can now start your rides and record your heart rate.'
            : IPHONE_NOTICE}
        </Text>
      </Sheet>
    );
  }

  const footer = (
    <>
      <PremiumProblemBanner problem={problem} />
      <Button
        label="Unlock Premium"
        isBusy={purchase.isPending}
        isDisabled={restore.isPending}
        onPress={() => purchase.runAction()}
      />
      <Button
        label="Restore purchase"
        variant="text"
        isBusy={restore.isPending}
        isDisabled={purchase.isPending}
        onPress={() => restore.runAction()}
      />
    </>
  );
  return (
    <Sheet isOpen title="Get Premium" onClose={onClose} footer={footer}>
      {!isSupported && <Banner tone="warning" icon={Watch} message={IPHONE_NOTICE} />}
      {isSupported && !isWindowShort && <Illustration name="watch" width={ILLUSTRATION_WIDTH} />}
      <WatchBenefits />
      <Text variant="secondary" color="textSecondary" align="center">
        It unlocks on this phone. No payment is taken.
      </Text>
    </Sheet>
  );
}
