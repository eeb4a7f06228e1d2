import type { ReactElement } from 'react';

import { useMessages } from '@/providers/EnvironmentContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an action that loses data. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { common } = useMessages();
  const footer = (
    <ButtonRow isEven>
      <Button label={cancelLabel ?? common.cancel} variant="outline" onPress={onClose} />
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <AppText color="secondaryText">{message}</AppText>
    </Sheet>
  );
}
