import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, colors } from '@/constants/colors';
import { type TextVariant, typography, UI_FONT_FAMILY } from '@/constants/theme';
import { useFontScale } from '@/providers/EnvironmentContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  maxScale?: number;
}

/** Applies the system text size itself, so that text and the layouts that depend on it use the same factor. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  maxScale,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const scale = useFontScale(maxScale);
  const { fontSize, lineHeight, fontWeight } = typography[variant];
  const textStyle = {
    fontFamily: UI_FONT_FAMILY,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    fontWeight,
    color: colors[color],
  };
  return (
    <Text
      allowFontScaling={false}
      style={[textStyle, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
