import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';
import { AboutScreen } from '@/screens/AboutScreen';
import { EditorScreen } from '@/screens/EditorScreen';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { ListsScreen } from '@/screens/ListsScreen';
import { PreviewZoomScreen } from '@/screens/PreviewZoomScreen';
import { ProScreen } from '@/screens/ProScreen';
import { ScanScreen } from '@/screens/ScanScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TrashScreen } from '@/screens/TrashScreen';

import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** No route uses a modal presentation, because a native modal would cover the toasts. */
export function RootNavigator(): ReactElement {
  useEntitlementRefresh();
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Library" component={LibraryScreen} initialParams={{ folderId: null }} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Lists" component={ListsScreen} />
        <Stack.Screen name="Trash" component={TrashScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen
          name="PreviewZoom"
          component={PreviewZoomScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen name="Pro" component={ProScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
