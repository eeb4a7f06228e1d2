import { useStore } from 'zustand';

import type { SlipFonts } from '@/core/font/slipFont';
import type { Settings } from '@/schemas/settingsSchema';
import type { Stores } from '@/store/stores';

import { createRequiredContext } from './createRequiredContext';

/** What is loaded at launch. */
export interface AppData {
  stores: Stores;
  fonts: SlipFonts;
}

const [DataContext, useAppData] = createRequiredContext<AppData>('DataContext');

export { DataContext };

export function useStores(): Stores {
  return useAppData().stores;
}

export function useSlipFonts(): SlipFonts {
  return useAppData().fonts;
}

export function useSettings(): Settings {
  return useStore(useStores().settings.state);
}
