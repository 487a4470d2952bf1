import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { createApp } from '@/app/root';
import { phoneServices } from '@/lib/device/phone-services';

import { browserServices } from './app/browser-services';
import { devBilling } from './app/dev-billing';
import { DevHost } from './app/dev-host';

// So that a browser hides the tabs that are not in front, as a phone does.
enableScreens();

registerRootComponent(
  createApp({
    ...(Platform.OS === 'web' ? browserServices : phoneServices),
    // The browser tests serve the API beside the page, so one build suits any port.
    apiUrl: process.env.EXPO_PUBLIC_API_URL || '/api',
    billing: devBilling,
    Host: DevHost,
  }),
);
