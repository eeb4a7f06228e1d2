import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/theme';
import type { LibraryActions } from '@/hooks/useLibraryActions';
import type { AppNavigation } from '@/navigation/routes';
import { useMessages } from '@/providers/EnvironmentContext';

import { ActionBar } from './ActionBar';
import { ActionBarButton } from './ActionBarButton';

interface LibraryActionBarProps {
  actions: LibraryActions;
  canSelect: boolean;
  onSelect(): void;
}

export function LibraryActionBar({ actions, canSelect, onSelect }: LibraryActionBarProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { library, lists, trash } = useMessages();
  return (
    <ActionBar>
      <ActionBarButton icon="folder-open-outline" label={library.newFolder} onPress={actions.openNewFolder} />
      <ActionBarButton
        icon="checkmark-circle-outline"
        label={library.select}
        disabled={!canSelect}
        onPress={onSelect}
      />
      <Touchable aria-label={library.newSlip} onPress={actions.createSlip} style={styles.raisedButton}>
        <Icon name="add" size={32} color="onAccent" />
      </Touchable>
      <ActionBarButton icon="list-outline" label={lists.title} onPress={() => navigation.navigate('Lists')} />
      <ActionBarButton
        icon="trash-outline"
        label={trash.title}
        onPress={() => navigation.navigate('Trash')}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  raisedButton: {
    width: 66,
    height: 66,
    marginTop: -20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.chrome,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
