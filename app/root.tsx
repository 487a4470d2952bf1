import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, useEffect, useState } from 'react';

import { ToastHost } from '@/components/ui/toast';
import { playback } from '@/lib/playback/playback';
import type { Services } from '@/lib/services';

import { ErrorBoundary } from './error-boundary';
import { Navigation } from './navigation';
import { Providers } from './providers';
import { startUp } from './start-up';

/** The whole app, around the services that an entry point hands in. */
export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const started = startUp(services);
  const { Host } = services;

  return function App() {
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
      if (isReady) SplashScreen.hide();
      else void started.then(() => setIsReady(true));
    }, [isReady]);
    // Swiping the app away on Android unmounts it and removes the lock screen's card, but stops no player.
    useEffect(() => () => playback.stop(), []);

    if (!isReady) return null;
    return (
      <Providers>
        <ErrorBoundary>
          <Navigation />
        </ErrorBoundary>
        <ToastHost />
        {Host && <Host />}
      </Providers>
    );
  };
}
