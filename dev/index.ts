import { registerRootComponent } from 'expo';
import { createElement, lazy } from 'react';
import { Platform } from 'react-native';

// Each root loads on demand, because the phone's native modules throw on import in a browser.
const Root = lazy(() => (Platform.OS === 'web' ? import('./browser/BrowserRoot') : import('./PhoneRoot')));

registerRootComponent(() => createElement(Root));
