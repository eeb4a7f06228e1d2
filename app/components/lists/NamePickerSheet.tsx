import { type ReactElement, useMemo, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { LinkRow } from '@/components/ui/LinkRow';
import { Sheet } from '@/components/ui/Sheet';
import { StatusView } from '@/components/ui/StatusView';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { createLabelFilter, getSuggestedLabels, LIST_LABEL_LIMITS } from '@/core/library/lists';
import { validateName } from '@/core/library/names';
import { useList } from '@/hooks/useList';
import { useToast } from '@/hooks/useToast';
import { useMessages } from '@/providers/EnvironmentContext';
import type { ListKind } from '@/schemas/listsSchema';

interface NamePickerSheetProps {
  kind: ListKind;
  currentName: string;
  onSelect(name: string): void;
  onClose(): void;
}

export function NamePickerSheet({
  kind,
  currentName,
  onSelect,
  onClose,
}: NamePickerSheetProps): ReactElement {
  const { lists } = useMessages();
  const { items, addItem } = useList(kind);
  const showToast = useToast();
  const [query, setQuery] = useState('');
  const labels = useMemo(() => items.map(({ label }) => label), [items]);
  const filterOwnLabels = useMemo(() => createLabelFilter(labels), [labels]);
  const filterSuggestions = useMemo(
    () => createLabelFilter(getSuggestedLabels(kind, labels)),
    [kind, labels],
  );
  const sections = [
    { title: lists.yourList, data: filterOwnLabels(query) },
    { title: lists.suggestions, data: filterSuggestions(query) },
  ].filter(({ data }) => data.length > 0);

  const lengthLimit = LIST_LABEL_LIMITS[kind];
  const canUseQuery = validateName(query, lengthLimit) === null;
  // Without a query, the name already in the Editor's field can be saved.
  const typedName = query.trim() || currentName.trim();

  function selectName(name: string): void {
    onSelect(name);
    onClose();
  }

  async function saveTypedName(): Promise<void> {
    selectName(typedName);
    if (await addItem(typedName)) showToast({ tone: 'success', message: lists.savedToList(typedName) });
  }

  const commands = (
    <>
      {canUseQuery && (
        <LinkRow
          icon="return-down-back"
          label={lists.useTypedName(typedName)}
          trailingIcon={null}
          onPress={() => selectName(typedName)}
        />
      )}
      {validateName(typedName, lengthLimit, labels) === null && (
        <LinkRow
          icon="add"
          label={lists.saveTypedName(typedName)}
          trailingIcon={null}
          onPress={saveTypedName}
        />
      )}
      {query === '' && currentName !== '' && (
        <LinkRow
          icon="backspace-outline"
          label={lists.clearField}
          trailingIcon={null}
          onPress={() => selectName('')}
        />
      )}
    </>
  );

  function renderLabel(label: string): ReactElement {
    const isCurrent = label === currentName;
    return (
      <LinkRow
        role="radio"
        aria-checked={isCurrent}
        label={label}
        trailingIcon={isCurrent ? 'checkmark' : null}
        onPress={() => selectName(label)}
        style={styles.option}
      />
    );
  }

  function renderCaption(text: string): ReactElement {
    return (
      <AppText variant="label" color="secondaryText" style={styles.caption}>
        {text}
      </AppText>
    );
  }

  return (
    <Sheet title={lists.kinds[kind]} hasOwnScrollView isFullHeight onClose={onClose}>
      <TextField
        label={lists.search}
        prefix=""
        placeholder={lists.search}
        value={query}
        lengthLimit={lengthLimit}
        returnKeyType="done"
        onChangeText={setQuery}
        onSubmitEditing={() => canUseQuery && selectName(typedName)}
        style={styles.search}
      />
      <SectionList
        sections={sections}
        keyExtractor={(label) => label}
        renderItem={({ item }) => renderLabel(item)}
        renderSectionHeader={({ section }) => renderCaption(section.title)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={commands}
        ListEmptyComponent={
          typedName === '' ? (
            <StatusView
              illustration="storefront-outline"
              title={lists.emptyTitle}
              message={lists.pickerEmpty}
            />
          ) : null
        }
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  option: { minHeight: 48 },
  caption: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap, paddingBottom: spacing.xs },
});
