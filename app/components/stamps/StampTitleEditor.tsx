import { dequal } from 'dequal/lite';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { MAX_STAMP_COUNT, TEXT_LIMITS } from '@/core/slip/limits';
import {
  COMMON_STAMP_TITLES,
  getStampPosition,
  STAMP_TITLE_PRESETS,
  type StampConfig,
  type StampRole,
} from '@/core/slip/stamps';
import { useGlyphWarning } from '@/hooks/useGlyphWarning';
import { describeStampTitles } from '@/locales/descriptions';
import { useMessages } from '@/providers/EnvironmentContext';
import type { StampTitles, Typeface } from '@/schemas/slipSchema';

interface StampTitleEditorProps {
  config: StampConfig;
  typeface: Typeface;
  role: StampRole;
  onChange(stampTitles: StampTitles): void;
}

export function StampTitleEditor({
  config: { stampCount, stampTitles },
  typeface,
  role,
  onChange,
}: StampTitleEditorProps): ReactElement {
  const messages = useMessages();
  const { stamps } = messages;
  const title = stampTitles[role];
  const setTitle = (text: string): void => onChange({ ...stampTitles, [role]: text });

  return (
    <>
      <View style={styles.title}>
        <TextField
          key={role}
          label={stamps.positions[getStampPosition(role, stampCount)]}
          placeholder={stamps.blankTitle}
          value={title}
          lengthLimit={TEXT_LIMITS.stampTitle}
          warningMessage={useGlyphWarning(title, typeface)}
          editable={stampCount > 0}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onChangeText={setTitle}
        />
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionsContent}
        >
          {[...COMMON_STAMP_TITLES, ''].map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion || stamps.blankTitle}
              isSelected={suggestion === title}
              onSelect={() => setTitle(suggestion)}
            />
          ))}
        </ScrollView>
      </View>
      <ChipGroup title={stamps.presets}>
        {STAMP_TITLE_PRESETS.map((preset) => {
          const label = describeStampTitles({ stampCount: MAX_STAMP_COUNT, stampTitles: preset }, messages);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={dequal(preset, stampTitles)}
              onSelect={() => onChange(preset)}
            />
          );
        })}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.xs },
  suggestions: { marginHorizontal: -spacing.gutter },
  suggestionsContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
