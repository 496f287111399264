import { useState, type ReactNode } from 'react';

import { Banner } from '@/ui/feedback/Banner';

import { useServices } from '../common/AppEnvironment';
import { useSettings } from '../common/baseQueries';
import { useAction } from '../common/useAction';
import { UpgradeSheet } from './premium/UpgradeSheet';
import { useWatchStatus } from './watchStatus';

interface LinkWatch {
  /** Opens the upgrade sheet without premium. */
  requestLink: () => void;
  openUpgradeSheet: () => void;
  isPending: boolean;
  /** The upgrade sheet and the failure banner. Render it under the control. */
  feedback: ReactNode;
}

/** `showStatus` is called after linking, and when there is no watch to link. */
export function useLinkWatch(showStatus?: () => void): LinkWatch {
  const { watch } = useServices();
  const { isPremium } = useSettings();
  const status = useWatchStatus();
  const [isUpgrading, setIsUpgrading] = useState(false);
  const link = useAction(() => watch.linkWatch(), { onSuccess: () => showStatus?.() });

  function requestLink(): void {
    setIsUpgrading(!isPremium);
    if (!isPremium) return;
    if (status === 'notLinked') link.runAction();
    else showStatus?.();
  }

  const feedback = (
    <>
      {link.error && (
        <Banner
          tone="error"
          message="Your watch wasn’t linked. Check that your phone has free space, then try again."
        />
      )}
      {isUpgrading && <UpgradeSheet onClose={() => setIsUpgrading(false)} onLinkWatch={requestLink} />}
    </>
  );
  return { requestLink, openUpgradeSheet: () => setIsUpgrading(true), isPending: link.isPending, feedback };
}
