import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardSegment, type SegmentPosition } from '@/components/ui/CardSegment';
import { MenuButton } from '@/components/ui/MenuButton';
import { Touchable } from '@/components/ui/Touchable';
import { fontScales, spacing } from '@/constants/theme';
import type { MenuAction } from '@/interfaces/nativeViews.interface';
import { useIsLargeText, useNativeViews } from '@/providers/EnvironmentContext';

/** A longer amount would squeeze the title, so it goes under the subtitle. */
const MAX_INLINE_AMOUNT_LENGTH = 10;

export interface LibraryRowProps extends SegmentPosition {
  /** Names the row for a screen reader. */
  label: string;
  badge: ReactNode;
  title: string;
  isTitleMuted?: boolean;
  subtitle: string;
  amount?: string;
  menuActions: MenuAction[];
  /** Undefined outside select mode. */
  isSelected?: boolean;
  onPress(): void;
}

export function LibraryRow({
  label,
  badge,
  title,
  isTitleMuted,
  subtitle,
  amount,
  menuActions,
  isSelected,
  onPress,
  ...position
}: LibraryRowProps): ReactElement {
  const { Menu } = useNativeViews();
  const isLargeText = useIsLargeText();
  const isSelecting = isSelected !== undefined;
  const isStacked = isLargeText || (amount?.length ?? 0) > MAX_INLINE_AMOUNT_LENGTH;

  const content = (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={[label, subtitle, amount].filter(Boolean).join(', ')}
      feedback="dim"
      onPress={onPress}
      // On Android the native menu does not cancel the press. A long-press handler does.
      onLongPress={isSelecting ? undefined : () => undefined}
      delayLongPress={350}
      style={[styles.content, isSelecting && styles.withoutMenu]}
    >
      {isSelected ? <Badge icon="checkmark" tone="accent" /> : badge}
      <View style={[styles.fill, !isStacked && styles.inline]}>
        <View style={!isStacked && styles.fill}>
          <AppText
            variant="row"
            color={isTitleMuted ? 'secondaryText' : 'text'}
            numberOfLines={isLargeText ? 2 : 1}
          >
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            maxScale={fontScales.control}
            numberOfLines={isLargeText ? 3 : 1}
          >
            {subtitle}
          </AppText>
        </View>
        {amount !== undefined && (
          <AppText
            variant="strong"
            maxScale={amount.length > MAX_INLINE_AMOUNT_LENGTH ? fontScales.chrome : undefined}
          >
            {amount}
          </AppText>
        )}
      </View>
    </Touchable>
  );

  if (isSelecting) return <CardSegment {...position}>{content}</CardSegment>;
  return (
    <CardSegment {...position}>
      <Menu actions={menuActions} trigger="longPress" style={styles.fill}>
        {content}
      </Menu>
      <MenuButton itemName={label} actions={menuActions} />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.gap,
    paddingVertical: spacing.gap,
  },
  withoutMenu: { flex: 1, paddingRight: spacing.gutter },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
