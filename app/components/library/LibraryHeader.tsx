import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UsageChip } from '@/components/pro/UsageChip';
import { AppText } from '@/components/ui/AppText';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { TitleBar } from '@/components/ui/TitleBar';
import { Wordmark } from '@/components/ui/Wordmark';
import { fontScales, spacing } from '@/constants/theme';
import { type ItemSelection, selectFolder } from '@/core/library/libraryIndex';
import type { FolderContents } from '@/core/library/queries';
import type { AppNavigation } from '@/navigation/routes';
import { useMessages } from '@/providers/EnvironmentContext';

import { DigitBoxes } from './DigitBoxes';

interface LibraryHeaderProps {
  contents: FolderContents;
  onExport(selection: ItemSelection): void;
}

export function LibraryHeader({ contents: { path, summary }, onExport }: LibraryHeaderProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { library, settings } = useMessages();
  const folder = path.at(-1);

  return (
    <Header>
      {folder ? (
        <TitleBar title={folder.name} onExit={navigation.goBack}>
          <IconButton
            icon="share-outline"
            label={library.exportFolder}
            onPress={() => onExport(selectFolder(folder.id))}
          />
        </TitleBar>
      ) : (
        <View style={styles.row}>
          <Wordmark />
          <View style={styles.row}>
            <UsageChip onPress={() => navigation.navigate('Pro', {})} />
            <IconButton
              icon="settings-outline"
              label={settings.title}
              onPress={() => navigation.navigate('Settings')}
            />
          </View>
        </View>
      )}
      <View style={styles.total}>
        <View style={styles.row}>
          <AppText variant="strong" color="chromeText" maxScale={fontScales.chrome}>
            {folder ? library.thisFolder : library.allSlips}
          </AppText>
          <AppText variant="caption" color="chromeSecondaryText" maxScale={fontScales.chrome}>
            {library.totalCaption(summary.slipCount)}
          </AppText>
        </View>
        <DigitBoxes amount={summary.total} />
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  total: { gap: spacing.sm, paddingBottom: spacing.xs },
});
