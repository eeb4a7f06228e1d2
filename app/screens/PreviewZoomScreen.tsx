import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ZoomableSlip } from '@/components/slip/ZoomableSlip';
import { AppText } from '@/components/ui/AppText';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { fontScales, spacing } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { describePreview } from '@/locales/descriptions';
import type { ScreenProps } from '@/navigation/routes';
import { useMessages } from '@/providers/EnvironmentContext';

export function PreviewZoomScreen({ navigation, route }: ScreenProps<'PreviewZoom'>): ReactElement {
  const { slip } = route.params;
  const messages = useMessages();
  const [isRotated, setIsRotated] = useState(false);
  const [viewport, handleLayout] = useLayoutSize();

  return (
    <Screen isDark>
      <Header>
        <TitleBar
          title={messages.preview.title}
          subtitle={messages.common.slipNumber(slip.number)}
          exitKind="close"
          onExit={navigation.goBack}
        >
          <IconButton
            icon="phone-landscape-outline"
            label={messages.preview.rotate}
            role="switch"
            aria-checked={isRotated}
            variant={isRotated ? 'primary' : 'chrome'}
            onPress={() => setIsRotated(!isRotated)}
          />
        </TitleBar>
      </Header>
      <View
        accessible
        role="img"
        aria-label={describePreview(slip, messages)}
        onLayout={handleLayout}
        style={styles.viewport}
      >
        {viewport && (
          <ZoomableSlip key={String(isRotated)} slip={slip} viewport={viewport} isRotated={isRotated} />
        )}
      </View>
      <AppText
        variant="caption"
        color="chromeSecondaryText"
        maxScale={fontScales.chrome}
        isCentered
        style={[styles.hint, useBottomPadding()]}
      >
        {messages.preview.zoomHint}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  hint: { paddingTop: spacing.sm },
});
