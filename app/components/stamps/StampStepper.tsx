import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { fontScales } from '@/constants/theme';
import { MAX_STAMP_COUNT } from '@/core/slip/limits';
import type { StampConfig } from '@/core/slip/stamps';
import { describeStampTitles } from '@/locales/descriptions';
import { useMessages, useServices } from '@/providers/EnvironmentContext';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StampStepperProps {
  config: StampConfig;
  onChange(stampCount: number): void;
}

export function StampStepper({ config, onChange }: StampStepperProps): ReactElement {
  const { stampCount } = config;
  const messages = useMessages();
  const { stamps } = messages;
  const { playHaptic } = useServices();

  function changeCount(delta: number): void {
    const nextCount = stampCount + delta;
    if (nextCount < 0 || nextCount > MAX_STAMP_COUNT) return;
    playHaptic('selection');
    onChange(nextCount);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    changeCount(nativeEvent.actionName === 'increment' ? 1 : -1);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={stamps.title}
      aria-valuetext={
        stampCount === 0 ? stamps.none : stamps.summary(stampCount, describeStampTitles(config, messages))
      }
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.stepper}
    >
      <IconButton
        icon="remove"
        label={stamps.removeBox}
        variant="neutral"
        disabled={stampCount === 0}
        onPress={() => changeCount(-1)}
      />
      <AppText variant="title" maxScale={fontScales.control} isCentered style={styles.count}>
        {stampCount}
      </AppText>
      <IconButton
        icon="add"
        label={stamps.addBox}
        variant="neutral"
        disabled={stampCount === MAX_STAMP_COUNT}
        onPress={() => changeCount(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: 40 },
});
