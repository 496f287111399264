import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useState, type ReactNode } from 'react';

import { collectLabeledSpeeds } from '@/domain/editing/labeledSpeeds';
import { suggestThresholds } from '@/domain/editing/suggestThresholds';
import { Button } from '@/ui/controls/Button';
import { Banner } from '@/ui/feedback/Banner';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';

import type { RideDraft } from '../useRideDraft';
import { SuggestionTable } from './SuggestionTable';

interface LearnButtonProps {
  draft: RideDraft;
  onApply: () => void;
}

/** Appears when other thresholds fit the rider's labels better, and previews them before applying. */
export function LearnButton({ draft, onApply }: LearnButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { measuredPoints } = draft;
  const { relabels, buttonPresses, trimRange, thresholds } = draft.inputs;
  const labeledSpeeds = useMemo(
    () => collectLabeledSpeeds({ relabels, buttonPresses, trimRange }, measuredPoints),
    [relabels, buttonPresses, trimRange, measuredPoints],
  );
  const suggestion = useMemo(() => suggestThresholds(labeledSpeeds, thresholds), [labeledSpeeds, thresholds]);
  if (!suggestion) return null;

  const currentPercent = Math.round(suggestion.currentAgreement * 100);
  const suggestedPercent = Math.round(suggestion.suggestedAgreement * 100);
  const hasEveryGait = [labeledSpeeds.walk, labeledSpeeds.trot, labeledSpeeds.canter].every(
    ({ length }) => length > 0,
  );
  return (
    <>
      <Button
        label="Learn"
        accessibilityLabel="Learn from your corrections"
        icon={Sparkles}
        size="compact"
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        title="Better speeds found"
        message={`These speeds match ${suggestedPercent}% of the riding you labelled. The current ones match ${currentPercent}%.`}
        confirmLabel="Use these speeds"
        cancelLabel="Not now"
        onCancel={() => setIsOpen(false)}
        onConfirm={() => {
          setIsOpen(false);
          draft.changeEdits({ thresholds: suggestion.thresholds });
          onApply();
        }}
      >
        {!hasEveryGait && <Banner message="For the best fit, label one walk, one trot and one canter." />}
        <SuggestionTable draft={draft} suggestedThresholds={suggestion.thresholds} />
      </ConfirmSheet>
    </>
  );
}
