import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors } from '@/constants/colors';
import { fontScales, radii } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  neutral: { background: 'control', foreground: 'text' },
  tint: { background: 'accentTint', foreground: 'accentText' },
  accent: { background: 'accent', foreground: 'onAccent' },
  chrome: { background: 'chromeRaised', foreground: 'chromeText' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface BadgeProps {
  icon?: IconName;
  text?: string;
  tone?: keyof typeof TONES;
  size?: number;
}

/** A circle that holds an icon or a short text. */
export function Badge({ icon, text, tone = 'neutral', size = 40 }: BadgeProps): ReactElement {
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { minWidth: size, minHeight: size, backgroundColor: colors[background] }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={foreground} />
      ) : (
        <AppText variant="control" color={foreground} maxScale={fontScales.chrome}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, paddingHorizontal: 6 },
});
