import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors } from '@/constants/colors';

import { AppText } from './AppText';

export function Wordmark({ isPro }: { isPro?: boolean }): ReactElement {
  return (
    <AppText variant="display" role="heading" color="chromeText" maxScale={1}>
      {isPro ? 'Koguchi ' : 'Kogu'}
      <Text style={styles.accent}>{isPro ? 'Pro' : 'chi'}</Text>
    </AppText>
  );
}

const styles = StyleSheet.create({
  accent: { color: colors.accent },
});
