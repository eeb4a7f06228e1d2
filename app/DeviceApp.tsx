import { useLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AndroidDatePicker } from '@/components/native/AndroidDatePicker';
import { IosDatePicker } from '@/components/native/IosDatePicker';
import { NativeCamera } from '@/components/native/NativeCamera';
import { NativeMenu } from '@/components/native/NativeMenu';
import type { NativeViews } from '@/interfaces/nativeViews.interface';
import type { AppServices } from '@/interfaces/services.interface';
import { selectLanguage } from '@/locales/catalogs';

import { App } from './App';

const NATIVE_VIEWS: NativeViews = {
  Menu: NativeMenu,
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  Camera: NativeCamera,
};

/** The app with the phone's native views, safe area, language and text size. */
export function DeviceApp({ services }: { services: AppServices }): ReactElement {
  const language = selectLanguage(useLocales().map(({ languageCode }) => languageCode));
  const { fontScale } = useWindowDimensions();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} views={NATIVE_VIEWS} language={language} fontScale={fontScale} />
    </SafeAreaProvider>
  );
}
