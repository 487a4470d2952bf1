import { registerRootComponent } from 'expo';

import { createApp } from '@/app/root';
import { phoneServices } from '@/lib/device/phone-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server, and build again.');

registerRootComponent(createApp({ ...phoneServices, apiUrl }));
