import { useEffect, useState } from 'react';

import { extractReceiptCandidates, type ReceiptCandidates } from '@/core/receipt/candidates';
import type { Viewfinder } from '@/core/receipt/crop';
import type { CameraHandle } from '@/interfaces/nativeViews.interface';
import { useServices } from '@/providers/EnvironmentContext';

import { useAppStateChange } from './useAppStateChange';

type CameraStatus = 'asking' | 'denied' | 'unavailable' | 'starting' | 'ready' | 'reading';

export type ScanOutcome =
  { kind: 'unreadable' | 'failed' } | { kind: 'result'; candidates: ReceiptCandidates };

export interface ReceiptScanner {
  cameraStatus: CameraStatus;
  outcome: ScanOutcome | null;
  setCameraStatus(status: CameraStatus): void;
  scanReceipt(camera: CameraHandle, viewfinder: Viewfinder): Promise<void>;
  clearOutcome(): void;
}

export function useReceiptScanner(): ReceiptScanner {
  const { cameraPermission, textRecognition, playHaptic } = useServices();
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('asking');
  const [outcome, setOutcome] = useState<ScanOutcome | null>(null);

  useEffect(() => {
    if (cameraStatus !== 'asking') return;
    cameraPermission.requestPermission().then(
      (isGranted) => setCameraStatus(isGranted ? 'starting' : 'denied'),
      () => setCameraStatus('unavailable'),
    );
  }, [cameraPermission, cameraStatus]);

  // The user may have granted the permission in the system settings.
  useAppStateChange(async (isActive) => {
    if (isActive && cameraStatus === 'denied' && (await cameraPermission.checkPermission()))
      setCameraStatus('starting');
  });

  async function readOutcome(camera: CameraHandle, viewfinder: Viewfinder): Promise<ScanOutcome> {
    try {
      const candidates = extractReceiptCandidates(
        await textRecognition.recognizeLines(await camera.takePhoto(), viewfinder),
      );
      const isEmpty = candidates.payeeCandidates.length + candidates.amountCandidates.length === 0;
      return isEmpty ? { kind: 'unreadable' } : { kind: 'result', candidates };
    } catch {
      return { kind: 'failed' };
    }
  }

  async function scanReceipt(camera: CameraHandle, viewfinder: Viewfinder): Promise<void> {
    setCameraStatus('reading');
    const nextOutcome = await readOutcome(camera, viewfinder);
    playHaptic(nextOutcome.kind === 'result' ? 'success' : 'error');
    setOutcome(nextOutcome);
    setCameraStatus('ready');
  }

  return { cameraStatus, outcome, setCameraStatus, scanReceipt, clearOutcome: () => setOutcome(null) };
}
