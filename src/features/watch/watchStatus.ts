import type { WatchLinkState } from '@/ports/WatchLink';

import { useServices } from '../common/AppEnvironment';
import { useSettings } from '../common/baseQueries';
import { useSnapshot } from '../common/useSnapshot';

/** `reachable` and `unreachable` describe a linked watch. */
export type WatchStatus = WatchLinkState | 'notLinked';

export const WATCH_STATUS_TEXTS: Record<WatchStatus, { label: string; title: string; message: string }> = {
  unsupported: {
    label: 'Needs an iPhone',
    title: 'The watch needs an iPhone',
    message: 'The watch app is for Apple Watch, which only pairs with an iPhone. Everything else works here.',
  },
  notPaired: {
    label: 'No watch found',
    title: 'No watch found',
    message: 'Pair your Apple Watch in the Watch app on this iPhone, then come back here.',
  },
  appNotInstalled: {
    label: 'Watch app not installed',
    title: 'Install the watch app',
    message: 'Open the Watch app on this iPhone, find Riding Log under Available Apps and tap Install.',
  },
  notLinked: {
    label: 'Not linked',
    title: 'Ride with your watch',
    message: 'Once it’s linked, your watch joins every ride that you start.',
  },
  reachable: {
    label: 'Linked',
    title: 'Your watch is linked',
    message: 'Start a ride on your phone or your watch, and the other follows.',
  },
  unreachable: {
    label: 'Out of reach',
    title: 'Your watch is out of reach',
    message:
      'It’s away, or its app is closed. It still joins your next ride when it’s nearby, and what it recorded arrives then.',
  },
};

export function isLinkedStatus(status: WatchStatus): boolean {
  return status === 'reachable' || status === 'unreachable';
}

export function useWatchStatus(): WatchStatus {
  const { isPremium, isWatchLinked } = useSettings();
  const linkState = useSnapshot(useServices().watch.linkState);
  return isLinkedStatus(linkState) && !(isPremium && isWatchLinked) ? 'notLinked' : linkState;
}
