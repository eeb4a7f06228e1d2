import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors } from '@/constants/colors';
import { radii } from '@/constants/theme';

import { BUTTON_VARIANTS, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  variant?: ButtonVariant;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'chrome',
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { background, foreground } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
