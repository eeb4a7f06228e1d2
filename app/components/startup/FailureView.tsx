import type { ReactElement, ReactNode } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { StatusView } from '@/components/ui/StatusView';
import { Wordmark } from '@/components/ui/Wordmark';

interface FailureViewProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Replaces the whole app after a load failure or a render error. */
export function FailureView({ title, message, children }: FailureViewProps): ReactElement {
  return (
    <Screen>
      <Header>
        <Wordmark />
      </Header>
      <ScreenBody>
        <StatusView illustration="warning-outline" title={title} message={message}>
          {children}
        </StatusView>
      </ScreenBody>
    </Screen>
  );
}
