import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { TitleBar } from '@/components/ui/TitleBar';
import { fontScales } from '@/constants/theme';
import { collectLiveSlips, type Library, summarizeSlips } from '@/core/library/queries';
import { formatYen } from '@/core/slip/amounts';
import type { SelectMode } from '@/hooks/useSelectMode';
import { useIsLargeText, useMessages } from '@/providers/EnvironmentContext';

interface SelectionHeaderProps {
  library: Library;
  selectMode: SelectMode;
}

export function SelectionHeader({ library, selectMode }: SelectionHeaderProps): ReactElement {
  const { common, library: messages } = useMessages();
  const { slipCount, total } = summarizeSlips(collectLiveSlips(library, selectMode.selection));
  const totalText = common.total(formatYen(total));
  const isLargeText = useIsLargeText();
  return (
    <Header>
      <TitleBar
        title={messages.selectionTitle(slipCount)}
        subtitle={isLargeText ? undefined : totalText}
        exitKind="close"
        onExit={selectMode.exitSelectMode}
      >
        <Button
          label={selectMode.isEverythingSelected ? messages.deselectAll : messages.selectAll}
          variant="chrome"
          size="small"
          maxScale={1}
          onPress={selectMode.toggleAll}
        />
      </TitleBar>
      {isLargeText && (
        <AppText color="chromeSecondaryText" maxScale={fontScales.chrome}>
          {totalText}
        </AppText>
      )}
    </Header>
  );
}
