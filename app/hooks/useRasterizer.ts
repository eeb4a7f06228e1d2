import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { PageSet } from '@/core/layout/pageLayout';
import { useServices } from '@/providers/EnvironmentContext';

export interface RasterRequest {
  id: number;
  pageSet: PageSet;
  onLayout(view: View): void;
}

interface Rasterizer {
  /** The pages that an `OffscreenPages` must show for the pending capture. */
  rasterRequest: RasterRequest | null;
  rasterizePages(pageSet: PageSet): Promise<Uint8Array>;
}

export function useRasterizer(): Rasterizer {
  const { imageCapture } = useServices();
  const [rasterRequest, setRasterRequest] = useState<RasterRequest | null>(null);
  const requestCountRef = useRef(0);
  const rejectLayoutRef = useRef<(error: Error) => void>(undefined);

  // A layout that never happens would block every later export.
  useEffect(
    () => () => rejectLayoutRef.current?.(new Error('OffscreenPages unmounted before its layout')),
    [],
  );

  async function rasterizePages(pageSet: PageSet): Promise<Uint8Array> {
    try {
      const view = await new Promise<View>((resolve, reject) => {
        rejectLayoutRef.current = reject;
        setRasterRequest({ id: ++requestCountRef.current, pageSet, onLayout: resolve });
      });
      // onLayout fires before the native view is mounted.
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      return await imageCapture.capturePng(view);
    } finally {
      setRasterRequest(null);
    }
  }

  return { rasterRequest, rasterizePages };
}
