import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

export interface OverlayState<Overlay> {
  overlay: Overlay | null;
  openOverlay(overlay: Overlay): void;
  closeOverlay(): void;
}

/** Holds which sheet or picker covers a screen. */
export function useOverlay<Overlay>(): OverlayState<Overlay> {
  const [overlay, setOverlay] = useState<Overlay | null>(null);

  const replaceOverlay = useCallback((nextOverlay: Overlay | null): void => {
    Keyboard.dismiss();
    setOverlay(nextOverlay);
  }, []);
  const closeOverlay = useCallback(() => replaceOverlay(null), [replaceOverlay]);

  return { overlay, openOverlay: replaceOverlay, closeOverlay };
}
