import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorBoundary } from '@/components/startup/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { RootNavigator } from '@/navigation/RootNavigator';
import { DataProvider } from '@/providers/DataProvider';
import { type Environment, EnvironmentContext } from '@/providers/EnvironmentContext';

/** The entry point also provides the safe-area insets. */
export function App({ services, views, language, fontScale }: Environment): ReactElement {
  const environment = useMemo(
    () => ({ services, views, language, fontScale }),
    [services, views, language, fontScale],
  );

  return (
    <EnvironmentContext value={environment}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <StatusBar style="light" />
          <ErrorBoundary>
            <DataProvider>
              <RootNavigator />
            </DataProvider>
          </ErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </EnvironmentContext>
  );
}
