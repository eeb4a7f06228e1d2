import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SlipPaper } from '@/components/slip/SlipPaper';
import { Button } from '@/components/ui/Button';
import { StatusView } from '@/components/ui/StatusView';
import { shadows } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { createBlankContent } from '@/core/slip/slipContent';
import { useLibrary } from '@/hooks/useLibrary';
import { useIsShortWindow } from '@/hooks/useWindowClass';
import { useSettings } from '@/providers/DataContext';
import { useIsLargeText, useMessages, useServices } from '@/providers/EnvironmentContext';

interface LibraryEmptyStateProps {
  isRoot: boolean;
  onCreateSlip(): void;
}

export function LibraryEmptyState({ isRoot, onCreateSlip }: LibraryEmptyStateProps): ReactElement {
  const { library } = useMessages();
  const { getCurrentTime } = useServices();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const nextSlip = {
    ...createBlankContent(useSettings(), getCurrentTime()),
    number: useLibrary().index.nextSlipNumber,
  };
  return (
    <StatusView
      illustration={
        isShortWindow && isLargeText ? undefined : (
          <SlipPaper slip={nextSlip} style={[styles.slip, isShortWindow && styles.smallSlip]} />
        )
      }
      title={library.emptyTitle}
      message={isRoot ? library.emptyMessage : library.emptyFolderMessage}
    >
      <Button label={library.newSlip} icon="add" onPress={onCreateSlip} />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  smallSlip: { width: '44%', marginBottom: 0 },
  slip: {
    width: '76%',
    marginBottom: spacing.gutter,
    transform: [{ rotate: '-4deg' }],
    boxShadow: shadows.floating,
  },
});
