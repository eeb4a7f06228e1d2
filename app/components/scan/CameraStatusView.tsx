import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { StatusView } from '@/components/ui/StatusView';
import { useMessages, useServices } from '@/providers/EnvironmentContext';

interface CameraStatusViewProps {
  status: 'asking' | 'denied' | 'unavailable';
  onRetry(): void;
  onTypeIn(): void;
}

export function CameraStatusView({ status, onRetry, onTypeIn }: CameraStatusViewProps): ReactElement {
  const { common, scan } = useMessages();
  const { cameraPermission } = useServices();
  const contents = {
    asking: { illustration: 'camera-outline', title: scan.askingTitle, message: scan.permissionMessage },
    denied: { illustration: 'lock-closed-outline', title: scan.deniedTitle, message: scan.permissionMessage },
    unavailable: {
      illustration: 'videocam-off-outline',
      title: scan.unavailableTitle,
      message: scan.unavailableMessage,
    },
  } as const;

  return (
    <ScreenBody>
      <StatusView isOnChrome {...contents[status]}>
        {status === 'denied' && (
          <Button
            label={scan.openSettings}
            icon="settings-outline"
            onPress={() => cameraPermission.openSettings()}
          />
        )}
        {status === 'unavailable' && <Button label={common.retry} icon="refresh" onPress={onRetry} />}
        <Button label={scan.typeIn} variant="chrome" onPress={onTypeIn} />
      </StatusView>
    </ScreenBody>
  );
}
