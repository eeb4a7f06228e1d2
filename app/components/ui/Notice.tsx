import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { fontScales, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps {
  message: string;
  isError?: boolean;
}

export function Notice({ message, isError }: NoticeProps): ReactElement {
  return (
    <View role="alert" accessible style={[styles.notice, isError && styles.error]}>
      <Icon name={isError ? 'alert-circle' : 'information-circle'} color={isError ? 'danger' : 'accent'} />
      <AppText
        variant="label"
        maxScale={fontScales.control}
        color={isError ? 'danger' : 'chromeText'}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.gap,
    borderRadius: radii.tile,
    backgroundColor: colors.chromeRaised,
  },
  error: { backgroundColor: colors.dangerTint },
  message: { flex: 1 },
});
