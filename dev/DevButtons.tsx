import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

interface DevButtonsProps<Option> {
  title: string;
  options: readonly Option[];
  onSelect(option: NoInfer<Option>): void;
}

export function DevButtons<Option extends string | number>({
  title,
  options,
  onSelect,
}: DevButtonsProps<Option>): ReactElement {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      {options.map((option) => (
        <Pressable key={option} role="button" onPress={() => onSelect(option)} style={styles.button}>
          <Text>{option}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { width: '100%', fontWeight: '700' },
  button: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: 8, backgroundColor: '#EBEBEB' },
});
