import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { ANIMATION_DURATION_MS, fontScales, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { RadioOption } from './RadioOption';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** Maps each value to its label, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
  isOnChrome?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isOnChrome,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const values = Object.keys(options) as Value[];
  const segmentPercent = 100 / values.length;
  const targetPercent = values.indexOf(value) * segmentPercent;
  const thumbPercent = useDerivedValue(() => withTiming(targetPercent, { duration: ANIMATION_DURATION_MS }));
  const thumbPosition = useAnimatedStyle(() => ({ left: `${thumbPercent.get()}%` }));
  const unselectedColor = isOnChrome ? 'chromeText' : 'text';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnChrome && styles.chromeTrack, style]}
    >
      <Animated.View style={[styles.thumbSlot, { width: `${segmentPercent}%` }, thumbPosition]}>
        <View style={styles.thumb} />
      </Animated.View>
      {values.map((option) => (
        <RadioOption
          key={option}
          aria-label={options[option]}
          isSelected={option === value}
          onSelect={() => onChange(option)}
          style={styles.segment}
        >
          <AppText
            variant="control"
            color={option === value ? 'onAccent' : unselectedColor}
            maxScale={fontScales.chrome}
            isCentered
          >
            {options[option]}
          </AppText>
        </RadioOption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.control },
  chromeTrack: { backgroundColor: colors.chromeRaised },
  thumbSlot: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  thumb: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
  segment: { flex: 1, justifyContent: 'center', padding: spacing.xs },
});
