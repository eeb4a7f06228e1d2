import { type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TitleBar } from '@/components/ui/TitleBar';
import type { ColorName } from '@/constants/colors';
import type { SaveStatus } from '@/hooks/useAutosave';
import { useIsNarrowWindow } from '@/hooks/useWindowClass';
import { useMessages } from '@/providers/EnvironmentContext';

const STATUS_ICONS: Record<SaveStatus, { name: IconName; color: ColorName }> = {
  saved: { name: 'checkmark-circle', color: 'accent' },
  saving: { name: 'ellipsis-horizontal-circle', color: 'chromeSecondaryText' },
  failed: { name: 'alert-circle', color: 'chromeDanger' },
};

interface EditorHeaderProps {
  slipNumber: number;
  saveStatus: SaveStatus;
  onBack(): void;
  onScan(): void;
  onExport(): void;
}

export function EditorHeader({
  slipNumber,
  saveStatus,
  onBack,
  onScan,
  onExport,
}: EditorHeaderProps): ReactElement {
  const { common, editor, scan } = useMessages();
  const hasRoomForLabel = !useIsNarrowWindow();
  const subtitle = (
    <>
      <Icon {...STATUS_ICONS[saveStatus]} size={12} /> {editor.saveStatus[saveStatus]}
    </>
  );
  return (
    <Header>
      <TitleBar title={common.slipNumber(slipNumber)} subtitle={subtitle} onExit={onBack}>
        <IconButton icon="camera-outline" label={scan.title} onPress={onScan} />
        {hasRoomForLabel ? (
          <Button icon="share-outline" label={common.export} size="small" onPress={onExport} />
        ) : (
          <IconButton icon="share-outline" label={common.export} variant="primary" onPress={onExport} />
        )}
      </TitleBar>
    </Header>
  );
}
