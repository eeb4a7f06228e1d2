import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Badge } from './Badge';
import type { IconName } from './Icon';

/** Keeps the buttons near the first screenful. */
const MAX_FONT_SCALE = 1.4;

interface StatusViewProps {
  /** An icon name, or a picture. */
  illustration?: IconName | ReactElement;
  title: string;
  message: string;
  isOnChrome?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or error state, centred in the content of a scroll view. */
export function StatusView({
  illustration,
  title,
  message,
  isOnChrome,
  children,
}: StatusViewProps): ReactElement {
  return (
    <View style={styles.container}>
      {typeof illustration === 'string' ? (
        <Badge icon={illustration} tone={isOnChrome ? 'chrome' : 'neutral'} size={88} />
      ) : (
        illustration
      )}
      <AppText
        variant="title"
        role="heading"
        color={isOnChrome ? 'chromeText' : 'text'}
        maxScale={MAX_FONT_SCALE}
        isCentered
      >
        {title}
      </AppText>
      <AppText
        color={isOnChrome ? 'chromeSecondaryText' : 'secondaryText'}
        maxScale={MAX_FONT_SCALE}
        isCentered
        style={styles.message}
      >
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gutter,
  },
  message: { maxWidth: 310, marginHorizontal: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.xs, minWidth: 180, maxWidth: '100%' },
});
