import { useState } from 'react';

import { useServices } from '../../common/AppEnvironment';
import { useAction, type Action } from '../../common/useAction';

export type PremiumProblem = 'purchaseFailed' | 'restoreFailed' | 'nothingToRestore';

interface PremiumActions {
  purchase: Action<void>;
  restore: Action<void>;
  /** Of the latest action. */
  problem: PremiumProblem | null;
}

export function usePremiumActions(onSuccess?: () => void): PremiumActions {
  const { premium, context } = useServices();
  const [problem, setProblem] = useState<PremiumProblem | null>(null);

  function handleSuccess(): void {
    context.haptics.playFeedback('success');
    onSuccess?.();
  }

  const purchase = useAction(
    () => {
      setProblem(null);
      return premium.purchasePremium();
    },
    { onSuccess: handleSuccess, onError: () => setProblem('purchaseFailed') },
  );
  const restore = useAction(
    () => {
      setProblem(null);
      return premium.restorePremium();
    },
    {
      onSuccess: (isPremium) => (isPremium ? handleSuccess() : setProblem('nothingToRestore')),
      onError: () => setProblem('restoreFailed'),
    },
  );
  return { purchase, restore, problem };
}
