import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, colors } from '@/constants/colors';
import { fontScales, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export const BUTTON_VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  outline: { background: 'card', foreground: 'text' },
  neutral: { background: 'control', foreground: 'text' },
  danger: { background: 'danger', foreground: 'chromeText' },
  chrome: { background: 'chromeRaised', foreground: 'chromeText' },
  plain: { background: 'transparent', foreground: 'text' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Overrides the variant's text colour. */
  color?: ColorName;
  size?: 'large' | 'small';
  maxScale?: number;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  color,
  size = 'large',
  maxScale = fontScales.control,
  isBusy,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { background, foreground } = BUTTON_VARIANTS[variant];
  const textColor = color ?? foreground;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        variant === 'outline' && styles.outline,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[textColor]} />
      ) : (
        icon && <Icon name={icon} size={size === 'large' ? 20 : 17} color={textColor} />
      )}
      <AppText
        variant={size === 'large' ? 'section' : 'control'}
        color={textColor}
        maxScale={maxScale}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: 56, paddingHorizontal: spacing.gutter, gap: 6 },
  small: { paddingHorizontal: 14, gap: 6 },
  outline: { borderWidth: 1, borderColor: colors.text },
  label: { flexShrink: 1 },
});
