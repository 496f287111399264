import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { useToast } from '@/ui/feedback/Toast';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Section } from '@/ui/layout/Section';

import { useSettings } from '../common/baseQueries';
import { PremiumProblemBanner } from './premium/PremiumProblemBanner';
import { usePremiumActions } from './premium/usePremiumActions';
import { useLinkWatch } from './useLinkWatch';
import { isLinkedStatus, useWatchStatus, WATCH_STATUS_TEXTS } from './watchStatus';

function openWatchScreen(): void {
  router.navigate('/settings/watch');
}

/** The part of Settings for premium and the watch. */
export function WatchSection(): ReactNode {
  const { isPremium } = useSettings();
  const status = useWatchStatus();
  const showToast = useToast();
  const { restore, problem } = usePremiumActions(() => showToast('Premium restored'));
  const { requestLink, openUpgradeSheet, isPending, feedback } = useLinkWatch(openWatchScreen);
  const statusLabel = WATCH_STATUS_TEXTS[status].label;

  return (
    <Section label="Premium and watch">
      <ListCard>
        <ListRow
          icon={Sparkles}
          title="Premium"
          value={isPremium ? 'Unlocked' : 'Upgrade'}
          onPress={isPremium ? undefined : openUpgradeSheet}
        />
        {isLinkedStatus(status) ? (
          <ListRow icon={Watch} title="Apple Watch" value={statusLabel} onPress={openWatchScreen} />
        ) : (
          <ListRow
            icon={Watch}
            title="Link watch"
            subtitle={
              isPremium || status === 'unsupported' ? statusLabel : 'Heart rate, and Start on your wrist'
            }
            isDisabled={isPending}
            onPress={requestLink}
          />
        )}
        <ListRow
          icon={RotateCcw}
          title="Restore purchase"
          value={restore.isPending ? 'Checking…' : undefined}
          hasChevron={false}
          onPress={() => restore.runAction()}
        />
      </ListCard>
      {!(isPremium && problem === 'nothingToRestore') && <PremiumProblemBanner problem={problem} />}
      {feedback}
    </Section>
  );
}
