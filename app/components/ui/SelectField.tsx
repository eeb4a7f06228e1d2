import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { fontScales, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { fieldStyles } from './fieldStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  placeholder?: string;
  /** Replaces the chevron with an icon at the left. */
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A field whose value is chosen in a picker. */
export function SelectField({
  label,
  value,
  placeholder,
  icon,
  style,
  onPress,
}: SelectFieldProps): ReactElement {
  return (
    <View style={style}>
      <Touchable
        aria-label={value ? `${label}: ${value}` : label}
        feedback="dim"
        onPress={onPress}
        style={fieldStyles.frame}
      >
        {icon && <Icon name={icon} size={18} />}
        <AppText
          color={value ? 'text' : 'secondaryText'}
          maxScale={fontScales.control}
          numberOfLines={2}
          style={styles.value}
        >
          {value || placeholder}
        </AppText>
        {!icon && <Icon name="chevron-down" size={18} color="secondaryText" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1, marginVertical: spacing.xs },
});
