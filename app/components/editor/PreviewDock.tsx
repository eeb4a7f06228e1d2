import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SlipPaper } from '@/components/slip/SlipPaper';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { fontScales, radii, SHORT_WINDOW_HEIGHT, spacing } from '@/constants/theme';
import { SLIP_RECT } from '@/core/layout/geometry';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { describePreview } from '@/locales/descriptions';
import { useMessages } from '@/providers/EnvironmentContext';
import type { PrintableSlip } from '@/schemas/slipSchema';

/** The largest part of the height above the keyboard that the slip takes. */
const MAX_HEIGHT_RATIO = 0.26;

interface PreviewDockProps {
  slip: PrintableSlip;
  onPress(): void;
}

export function PreviewDock({ slip, onPress }: PreviewDockProps): ReactElement {
  const messages = useMessages();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const availableHeight = useWindowDimensions().height - keyboardHeight;
  const maxWidth = (availableHeight * MAX_HEIGHT_RATIO * SLIP_RECT.width) / SLIP_RECT.height;

  return (
    <View style={[styles.dock, useBottomPadding(spacing.sm)]}>
      <Touchable
        aria-label={describePreview(slip, messages)}
        accessibilityHint={messages.preview.enlargeHint}
        feedback="dim"
        onPress={onPress}
        style={[styles.button, { maxWidth }]}
      >
        {availableHeight >= SHORT_WINDOW_HEIGHT && (
          <View style={styles.caption}>
            <AppText variant="caption" color="chromeSecondaryText" maxScale={fontScales.chrome}>
              {messages.preview.title}
            </AppText>
            <Icon name="expand-outline" size={16} color="chromeSecondaryText" />
          </View>
        )}
        <SlipPaper slip={slip} />
      </Touchable>
      {keyboardHeight > 0 && (
        <IconButton
          icon="chevron-down"
          label={messages.editor.hideKeyboard}
          onPress={Keyboard.dismiss}
          style={styles.hideKeyboard}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: 14,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.chromeRaised,
  },
  button: { width: '100%' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 2,
    paddingBottom: spacing.sm,
    paddingHorizontal: 2,
  },
  hideKeyboard: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
