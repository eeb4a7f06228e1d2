import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface FieldMessageProps {
  errorMessage?: string;
  warningMessage?: string;
}

export function FieldMessage({ errorMessage, warningMessage }: FieldMessageProps): ReactElement | null {
  const message = errorMessage ?? warningMessage;

  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText
      role="alert"
      variant="caption"
      color={errorMessage ? 'danger' : 'secondaryText'}
      style={styles.message}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
