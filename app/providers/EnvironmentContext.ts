import { fontScales } from '@/constants/theme';
import type { NativeViews } from '@/interfaces/nativeViews.interface';
import type { AppServices } from '@/interfaces/services.interface';
import { catalogs, type Language } from '@/locales/catalogs';
import type { Messages } from '@/locales/en';

import { createRequiredContext } from './createRequiredContext';

interface DevicePreferences {
  language: Language;
  /** The system text size, where 1 is the default. */
  fontScale: number;
}

export interface Environment extends DevicePreferences {
  services: AppServices;
  views: NativeViews;
}

const [EnvironmentContext, useEnvironment] = createRequiredContext<Environment>('EnvironmentContext');

export { EnvironmentContext };

export function useServices(): AppServices {
  return useEnvironment().services;
}

export function useNativeViews(): NativeViews {
  return useEnvironment().views;
}

export function useMessages(): Messages {
  return catalogs[useEnvironment().language];
}

export function useFontScale(maxScale: number = fontScales.max): number {
  return Math.min(useEnvironment().fontScale, maxScale);
}

/** Tells whether text is so large that side-by-side controls must be stacked. */
export function useIsLargeText(): boolean {
  return useFontScale() > fontScales.stackedLayout;
}
