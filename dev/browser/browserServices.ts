import type { AppServices } from '@/interfaces/services.interface';
import { storageService } from '@/services/device/storageService';
import { getSlipFontAsset } from '@/services/slipFontAssets';
import { randomUUID } from 'expo-crypto';

import { createFakeBackButton } from '../backButton.fake';
import { createFakeBilling } from '../billing.fake';
import { createMemoryFiles } from '../files.fake';
import { createFakeCameraPermission, createFakeTextRecognition } from '../scan.fake';
import { applyStorageSwitches } from '../storage.fake';
import { delayIfSlow, type Switches, throwIfSwitchedOn } from '../switches';
import { captureElement, renderImagePdf } from './rasterization';

export function createBrowserServices(switches: Switches): AppServices {
  const files = createMemoryFiles(switches);
  const backButton = createFakeBackButton();
  const getCurrentTime = (): Date => new Date();
  const createFileUrl = (uri: string, type: string): string =>
    URL.createObjectURL(new Blob([files.readFile(uri)], { type }));

  // Escape stands in for Android's Back.
  addEventListener('keydown', ({ key }) => key === 'Escape' && backButton.pressBack(), { capture: true });

  return {
    storage: applyStorageSwitches(storageService, switches),
    files,
    printer: {
      async renderPdf(html, paperSize) {
        await delayIfSlow(switches.pdfSlow);
        throwIfSwitchedOn(switches, 'pdfFails');
        return renderImagePdf(html, paperSize);
      },
      printPdf: async (uri) => void open(createFileUrl(uri, 'application/pdf')),
    },
    // In react-native-web a view's ref is its DOM element.
    imageCapture: { capturePng: (view) => captureElement(view as unknown as HTMLElement) },
    sharing: {
      shareFile: async (uri, mimeType) =>
        Object.assign(document.createElement('a'), {
          href: createFileUrl(uri, mimeType),
          download: uri,
        }).click(),
    },
    cameraPermission: createFakeCameraPermission(switches),
    textRecognition: createFakeTextRecognition(switches),
    billing: createFakeBilling(switches, getCurrentTime),
    getCurrentTime,
    createId: randomUUID,
    loadFontBytes: async (typeface) => (await fetch(getSlipFontAsset(typeface).uri)).arrayBuffer(),
    playHaptic: () => undefined,
    interceptBackButton: backButton.interceptBackButton,
  };
}
