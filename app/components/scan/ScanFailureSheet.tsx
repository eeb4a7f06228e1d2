import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { useMessages } from '@/providers/EnvironmentContext';

interface ScanFailureSheetProps {
  kind: 'unreadable' | 'failed';
  onRetake(): void;
  onTypeIn(): void;
}

export function ScanFailureSheet({ kind, onRetake, onTypeIn }: ScanFailureSheetProps): ReactElement {
  const { scan } = useMessages();
  const footer = (
    <ButtonRow>
      <Button label={scan.typeIn} variant="outline" onPress={onTypeIn} />
      <Button label={scan.retake} icon="camera-outline" onPress={onRetake} />
    </ButtonRow>
  );
  return (
    <Sheet
      title={kind === 'unreadable' ? scan.unreadableTitle : scan.failedTitle}
      footer={footer}
      onClose={onRetake}
    >
      <AppText color="secondaryText">
        {kind === 'unreadable' ? scan.unreadableMessage : scan.failedMessage}
      </AppText>
    </Sheet>
  );
}
