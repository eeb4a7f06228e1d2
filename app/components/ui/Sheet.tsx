import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors } from '@/constants/colors';
import { ANIMATION_DURATION_MS, fontScales, radii, spacing } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useMessages } from '@/providers/EnvironmentContext';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { KeyboardSpacer } from './KeyboardSpacer';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Leaves scrolling to `children`, which hold a virtualized list. */
  hasOwnScrollView?: boolean;
  /** Keeps the sheet's height constant while its content changes. */
  isFullHeight?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet for the `sheet` slot of a `Screen`. It is open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  footer,
  hasOwnScrollView,
  isFullHeight,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { common } = useMessages();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding(spacing.gap);
  const dragOffsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffsetY.get() }] }));

  useBackButton(onClose);
  // The iOS back swipe would otherwise pop the screen under the sheet.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  const dismissGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      else dragOffsetY.set(withTiming(0));
    });

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <Animated.View
        entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
        exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={[!isFullHeight && styles.fill, { minHeight: insets.top + spacing.xs }]}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.panel, isFullHeight && styles.fill, bottomPadding, dragStyle]}
        >
          <GestureDetector gesture={dismissGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.fill}>
                <AppText variant="title" role="heading" maxScale={fontScales.chrome}>
                  {title}
                </AppText>
                {subtitle !== undefined && (
                  <AppText variant="caption" color="secondaryText" maxScale={fontScales.chrome}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton icon="close" label={common.close} variant="neutral" onPress={() => onClose()} />
            </View>
          </GestureDetector>
          {hasOwnScrollView ? (
            children
          ) : (
            <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
        <KeyboardSpacer />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gutter,
    paddingBottom: spacing.gap,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
