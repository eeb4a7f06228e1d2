import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useMessages } from '@/providers/EnvironmentContext';

interface DateSheetProps {
  onClose(): void;
  /** An inline calendar. */
  children: ReactNode;
}

export function DateSheet({ onClose, children }: DateSheetProps): ReactElement {
  const { common, editor } = useMessages();
  return (
    <Sheet title={editor.date} footer={<Button label={common.done} onPress={onClose} />} onClose={onClose}>
      {children}
    </Sheet>
  );
}
