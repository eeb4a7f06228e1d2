import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const MAX_UNFRAMED_WIDTH = 500;
const MIN_NOTCHED_HEIGHT = 740;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const STATUS_BAR_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Gives the app a phone's width and safe area. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <View style={styles.page}>
      <View style={[styles.phone, width > MAX_UNFRAMED_WIDTH && styles.framed]}>
        <SafeAreaFrameContext value={PHONE_FRAME}>
          <SafeAreaInsetsContext value={height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#D9DADE' },
  phone: { width: '100%', height: '100%', overflow: 'hidden' },
  framed: { maxWidth: PHONE_FRAME.width, maxHeight: PHONE_FRAME.height, borderRadius: 32 },
});
