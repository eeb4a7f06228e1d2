import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/theme';
import { useMessages } from '@/providers/EnvironmentContext';

interface SuggestedLabelsProps {
  labels: readonly string[];
  onAdd(label: string): void;
}

export function SuggestedLabels({ labels, onAdd }: SuggestedLabelsProps): ReactElement | null {
  const { lists } = useMessages();
  if (labels.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionTitle title={lists.suggestions} />
      <View style={styles.chips}>
        {labels.map((label) => (
          <Touchable
            key={label}
            aria-label={lists.addSuggestion(label)}
            onPress={() => onAdd(label)}
            style={styles.chip}
          >
            <Icon name="add" size={17} color="accentText" />
            <AppText variant="label">{label}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap, paddingTop: spacing.gutter },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
