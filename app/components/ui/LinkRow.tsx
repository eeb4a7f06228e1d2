import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, splitRowStyle } from '@/constants/theme';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface LinkRowProps extends TouchableProps {
  label: string;
  value?: string;
  icon?: IconName;
  trailingIcon?: IconName | null;
}

export function LinkRow({
  label,
  value,
  icon,
  trailingIcon = 'chevron-forward',
  style,
  ...touchableProps
}: LinkRowProps): ReactElement {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      feedback="dim"
      style={[styles.row, style]}
      {...touchableProps}
    >
      {icon && <Badge icon={icon} tone="tint" size={36} />}
      <View style={styles.texts}>
        <AppText style={styles.text}>{label}</AppText>
        {value !== undefined && (
          <AppText variant="caption" color="secondaryText" style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={18} color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: 56,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  texts: { ...splitRowStyle, flex: 1, columnGap: spacing.sm },
  text: { flexShrink: 1 },
});
