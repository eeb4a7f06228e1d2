import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useMessages } from '@/providers/EnvironmentContext';

import { FailureView } from './FailureView';

export function CrashView({ onRetry }: { onRetry(): void }): ReactElement {
  const { common, startup } = useMessages();
  return (
    <FailureView title={startup.crashTitle} message={startup.crashMessage}>
      <Button label={common.retry} icon="refresh" onPress={onRetry} />
    </FailureView>
  );
}
