import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { spacing } from '@/constants/theme';
import type { FolderContents } from '@/core/library/queries';
import { formatYen, getSlipTotal } from '@/core/slip/amounts';
import type { LibraryActions } from '@/hooks/useLibraryActions';
import type { SelectMode } from '@/hooks/useSelectMode';
import { describePayee, describeSlipDetails, describeSlipName } from '@/locales/descriptions';
import { useMessages, useServices } from '@/providers/EnvironmentContext';
import type { Slip } from '@/schemas/slipSchema';

import { LibraryEmptyState } from './LibraryEmptyState';
import { LibraryRow } from './LibraryRow';
import { SortMenu } from './SortMenu';

type Subfolder = FolderContents['subfolders'][number];

interface LibraryListProps {
  contents: FolderContents;
  selectMode: SelectMode;
  actions: LibraryActions;
}

export function LibraryList({
  contents: { path, subfolders, slips },
  selectMode,
  actions,
}: LibraryListProps): ReactElement {
  const messages = useMessages();
  const { common } = messages;
  const now = useServices().getCurrentTime();
  const { isActive: isSelecting, selectedKeys, toggleItem } = selectMode;

  function renderFolder({ folder, summary }: Subfolder, index: number): ReactElement {
    return (
      <LibraryRow
        label={folder.name}
        badge={<Badge icon="folder" tone="tint" />}
        title={folder.name}
        subtitle={[common.slipCount(summary.slipCount), formatYen(summary.total)].join(common.listSeparator)}
        menuActions={actions.getFolderMenu(folder)}
        isSelected={isSelecting ? selectedKeys.has(folder.id) : undefined}
        isFirst={index === 0}
        isLast={index === subfolders.length - 1}
        onPress={() => (isSelecting ? toggleItem(folder.id) : actions.openFolder(folder.id))}
      />
    );
  }

  function renderSlip(slip: Slip, index: number): ReactElement {
    return (
      <>
        {index === 0 && (
          <View style={[styles.sectionTitle, subfolders.length > 0 && styles.afterFolders]}>
            <SectionTitle title={messages.library.slips}>
              <SortMenu />
            </SectionTitle>
          </View>
        )}
        <LibraryRow
          label={describeSlipName(slip, messages)}
          badge={<Badge text={String(slip.number)} />}
          title={describePayee(slip, messages)}
          isTitleMuted={slip.payee.trim() === ''}
          subtitle={describeSlipDetails(slip, now, messages)}
          amount={formatYen(getSlipTotal(slip))}
          menuActions={actions.getSlipMenu(slip.number)}
          isSelected={isSelecting ? selectedKeys.has(slip.number) : undefined}
          isFirst={index === 0}
          isLast={index === slips.length - 1}
          onPress={() => (isSelecting ? toggleItem(slip.number) : actions.openSlip(slip.number))}
        />
      </>
    );
  }

  return (
    <FlatList
      data={[...subfolders, ...slips]}
      keyExtractor={(item) => ('folder' in item ? item.folder.id : String(item.number))}
      renderItem={({ item, index }) =>
        'folder' in item ? renderFolder(item, index) : renderSlip(item, index - subfolders.length)
      }
      ListEmptyComponent={<LibraryEmptyState isRoot={path.length === 0} onCreateSlip={actions.createSlip} />}
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={[styles.content, path.length > 0 && styles.underBreadcrumb]}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding clears the raised New slip button.
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.gap, paddingBottom: 36 },
  underBreadcrumb: { paddingTop: 0 },
  sectionTitle: { paddingBottom: spacing.sm },
  afterFolders: { paddingTop: spacing.gap },
});
