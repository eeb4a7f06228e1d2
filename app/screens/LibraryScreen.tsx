import { type ReactElement, useMemo } from 'react';

import { Breadcrumb } from '@/components/library/Breadcrumb';
import { LibraryActionBar } from '@/components/library/LibraryActionBar';
import { LibraryHeader } from '@/components/library/LibraryHeader';
import { LibraryList } from '@/components/library/LibraryList';
import { LibraryOverlayView } from '@/components/library/LibraryOverlayView';
import { SelectionActionBar } from '@/components/library/SelectionActionBar';
import { SelectionHeader } from '@/components/library/SelectionHeader';
import { Screen } from '@/components/ui/Screen';
import { getFolderContents } from '@/core/library/queries';
import { useLibrary } from '@/hooks/useLibrary';
import { useLibraryActions } from '@/hooks/useLibraryActions';
import { useSelectMode } from '@/hooks/useSelectMode';
import type { ScreenProps } from '@/navigation/routes';
import { useSettings } from '@/providers/DataContext';

/** Shows one folder. Each level of the path is its own route, so Back and the back swipe go up a folder. */
export function LibraryScreen({ navigation, route }: ScreenProps<'Library'>): ReactElement {
  const { folderId } = route.params;
  const library = useLibrary();
  const { librarySort } = useSettings();
  const contents = useMemo(
    () => getFolderContents(library, folderId, librarySort),
    [library, folderId, librarySort],
  );
  const selectMode = useSelectMode(contents);
  const actions = useLibraryActions(folderId);
  const { overlay, closeOverlay } = actions;

  return (
    <Screen
      sheet={
        overlay && (
          <LibraryOverlayView
            overlay={overlay}
            folderId={folderId}
            onMoved={selectMode.exitSelectMode}
            onClose={closeOverlay}
          />
        )
      }
    >
      {selectMode.isActive ? (
        <SelectionHeader library={library} selectMode={selectMode} />
      ) : (
        <LibraryHeader contents={contents} onExport={actions.openExport} />
      )}
      {folderId !== null && <Breadcrumb path={contents.path} onAscend={navigation.pop} />}
      <LibraryList contents={contents} selectMode={selectMode} actions={actions} />
      {selectMode.isActive ? (
        <SelectionActionBar actions={actions} selectMode={selectMode} />
      ) : (
        <LibraryActionBar
          actions={actions}
          canSelect={contents.subfolders.length + contents.slips.length > 0}
          onSelect={selectMode.enterSelectMode}
        />
      )}
    </Screen>
  );
}
