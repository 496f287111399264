import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button and blocks cancelling. */
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  /** Says why the confirmed action failed. */
  error?: string | null;
  /** `saddle` is for a confirmation during a ride. */
  buttonSize?: 'regular' | 'saddle';
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled,
  error,
  buttonSize,
  children,
}: ConfirmSheetProps): ReactElement {
  // Without this, typing would continue in the form behind the sheet.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructiveFilled' : 'primary'}
        size={buttonSize}
        isBusy={isBusy}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        size={buttonSize}
        isDisabled={isBusy}
        onPress={onCancel}
      />
    </>
  );
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={isBusy ? undefined : onCancel}
      hasCloseButton={false}
      footer={footer}
    >
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      {children}
      {error ? <Banner tone="error" message={error} /> : null}
    </Sheet>
  );
}
