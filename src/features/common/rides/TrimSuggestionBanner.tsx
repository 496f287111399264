import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';

import type { TrimSuggestion } from '@/domain/editing/suggestTrim';
import { Banner } from '@/ui/feedback/Banner';
import { formatDuration } from '@/ui/format/durations';

interface TrimSuggestionBannerProps {
  suggestion: TrimSuggestion;
  onTrim: () => void;
  onDismiss?: () => void;
}

export function TrimSuggestionBanner({
  suggestion,
  onTrim,
  onDismiss,
}: TrimSuggestionBannerProps): ReactNode {
  const durationText = formatDuration(suggestion.removedDurationSec);
  return (
    <Banner
      icon={Scissors}
      title="Forgot to stop?"
      message={
        suggestion.reason === 'halt'
          ? `This ride ends with ${durationText} at a standstill.`
          : 'This ride ends at the speed of a car, not a horse.'
      }
      action={{ label: `Trim the last ${durationText}`, onPress: onTrim }}
      onDismiss={onDismiss}
    />
  );
}
