import { registerRootComponent } from 'expo';
import { setOptions as setSplashScreenOptions } from 'expo-splash-screen';
import { createElement } from 'react';

import { DeviceApp } from '@/DeviceApp';
import { deviceServices } from '@/services/device/deviceServices';

setSplashScreenOptions({ fade: true, duration: 200 });
registerRootComponent(() => createElement(DeviceApp, { services: deviceServices }));
