import { type ReactElement, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { fontScales, radii, spacing } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { ReceiptScanner } from '@/hooks/useReceiptScanner';
import type { CameraHandle } from '@/interfaces/nativeViews.interface';
import { useMessages, useNativeViews } from '@/providers/EnvironmentContext';

import { GUIDE_INSET, GuideFrame } from './GuideFrame';

interface CameraPanelProps {
  scanner: ReceiptScanner;
  isTorchOn: boolean;
}

export function CameraPanel({
  scanner: { cameraStatus, setCameraStatus, scanReceipt },
  isTorchOn,
}: CameraPanelProps): ReactElement {
  const { Camera } = useNativeViews();
  const { scan } = useMessages();
  const cameraRef = useRef<CameraHandle>(null);
  const [viewSize, handleLayout] = useLayoutSize();

  function handleCapture(): void {
    if (!cameraRef.current || !viewSize) return;
    const guideSize = { width: viewSize.width - 2 * GUIDE_INSET, height: viewSize.height - 2 * GUIDE_INSET };
    void scanReceipt(cameraRef.current, { viewSize, guideSize });
  }

  return (
    <View style={[styles.panel, useBottomPadding()]}>
      <View testID="viewfinder" onLayout={handleLayout} style={styles.viewfinder}>
        <Camera
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => cameraStatus === 'starting' && setCameraStatus('ready')}
          onError={() => setCameraStatus('unavailable')}
        />
        <GuideFrame />
        {cameraStatus === 'reading' && (
          <View
            accessible
            role="progressbar"
            aria-label={scan.reading}
            style={[StyleSheet.absoluteFill, styles.reading]}
          >
            <ActivityIndicator aria-hidden size="large" color={colors.accent} />
            <AppText variant="section" color="chromeText">
              {scan.reading}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="label" color="chromeSecondaryText" maxScale={fontScales.chrome} isCentered>
        {scan.hint}
      </AppText>
      <Touchable
        aria-label={scan.capture}
        disabled={cameraStatus !== 'ready'}
        onPress={handleCapture}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: spacing.gutter, paddingHorizontal: spacing.gutter },
  viewfinder: { flex: 1, borderRadius: 20, overflow: 'hidden', backgroundColor: colors.chromeRaised },
  reading: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    backgroundColor: colors.cameraScrim,
  },
  shutter: {
    alignSelf: 'center',
    width: 78,
    height: 78,
    padding: 5,
    borderWidth: 4,
    borderColor: colors.chromeText,
    borderRadius: radii.pill,
  },
  shutterCenter: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
});
