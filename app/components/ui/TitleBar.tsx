import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontScales, spacing } from '@/constants/theme';
import { useMessages } from '@/providers/EnvironmentContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TitleBarProps {
  title?: string;
  subtitle?: ReactNode;
  exitKind?: 'back' | 'close';
  onExit(): void;
  /** The buttons at the right edge. */
  children?: ReactNode;
}

export function TitleBar({
  title,
  subtitle,
  exitKind = 'back',
  onExit,
  children,
}: TitleBarProps): ReactElement {
  const { common } = useMessages();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={exitKind === 'back' ? 'chevron-back' : 'close'}
        label={common[exitKind]}
        onPress={() => onExit()}
      />
      <View style={styles.titles}>
        {title !== undefined && (
          <AppText
            variant="title"
            role="heading"
            color="chromeText"
            maxScale={children ? 1 : fontScales.chrome}
            numberOfLines={1}
          >
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" color="chromeSecondaryText" maxScale={fontScales.chrome}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, marginLeft: spacing.xs },
});
