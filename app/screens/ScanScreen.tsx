import { type ReactElement, useState } from 'react';

import { CameraPanel } from '@/components/scan/CameraPanel';
import { CameraStatusView } from '@/components/scan/CameraStatusView';
import { ScanFailureSheet } from '@/components/scan/ScanFailureSheet';
import { ScanResultSheet } from '@/components/scan/ScanResultSheet';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { type ScanOutcome, useReceiptScanner } from '@/hooks/useReceiptScanner';
import type { ScreenProps } from '@/navigation/routes';
import { useMessages } from '@/providers/EnvironmentContext';

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>): ReactElement {
  const { slipNumber, currentPayee, amountLineIndex } = route.params;
  const { scan } = useMessages();
  const scanner = useReceiptScanner();
  const { cameraStatus, clearOutcome } = scanner;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isCameraOff =
    cameraStatus === 'asking' || cameraStatus === 'denied' || cameraStatus === 'unavailable';
  const closeScreen = (): void => navigation.goBack();

  function renderSheet(outcome: ScanOutcome): ReactElement {
    if (outcome.kind !== 'result')
      return <ScanFailureSheet kind={outcome.kind} onRetake={clearOutcome} onTypeIn={closeScreen} />;
    return (
      <ScanResultSheet
        candidates={outcome.candidates}
        currentPayee={currentPayee}
        amountLineIndex={amountLineIndex}
        onApply={(scanSelection) => navigation.popTo('Editor', { slipNumber, scanSelection })}
        onRetake={clearOutcome}
      />
    );
  }

  return (
    <Screen isDark sheet={scanner.outcome && renderSheet(scanner.outcome)}>
      <Header>
        <TitleBar title={scan.title} exitKind="close" onExit={closeScreen}>
          {!isCameraOff && (
            <IconButton
              icon="flashlight-outline"
              label={scan.torch}
              role="switch"
              aria-checked={isTorchOn}
              variant={isTorchOn ? 'primary' : 'chrome'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </TitleBar>
      </Header>
      {isCameraOff ? (
        <CameraStatusView
          status={cameraStatus}
          onRetry={() => scanner.setCameraStatus('asking')}
          onTypeIn={closeScreen}
        />
      ) : (
        <CameraPanel scanner={scanner} isTorchOn={isTorchOn} />
      )}
    </Screen>
  );
}
