import type { ComponentProps, ReactNode } from 'react';

import { Banner } from '@/ui/feedback/Banner';

import type { PremiumProblem } from './usePremiumActions';

const BANNERS_BY_PROBLEM: Record<PremiumProblem, ComponentProps<typeof Banner>> = {
  purchaseFailed: {
    tone: 'error',
    title: 'Premium wasn’t unlocked',
    message: 'Nothing has changed. Try again.',
  },
  restoreFailed: {
    tone: 'error',
    title: 'Premium couldn’t be checked',
    message: 'Nothing has changed. Try again.',
  },
  nothingToRestore: {
    tone: 'warning',
    title: 'Nothing to restore',
    message: 'Premium hasn’t been unlocked on this phone. Unlock it to use your watch.',
  },
};

export function PremiumProblemBanner({ problem }: { problem: PremiumProblem | null }): ReactNode {
  return problem && <Banner {...BANNERS_BY_PROBLEM[problem]} />;
}
