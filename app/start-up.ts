import { restoreLanguage } from '@/lib/interface-language';
import { watchConnection } from '@/lib/offline/connection';
import { restoreCache } from '@/lib/offline/stored-cache';
import { startListening } from '@/lib/playback/listening';
import { installServices, type Services } from '@/lib/services';
import { onSignOut, restoreSession } from '@/lib/session/session';
import { useDrafts } from '@/lib/stores/draft';
import { useLocalSettings } from '@/lib/stores/local-settings';

/** Everything before the first screen. It reads the device and never waits for the network. */
export async function startUp(services: Services): Promise<void> {
  installServices(services);
  onSignOut(() => services.audioFiles.clear());
  onSignOut(() => services.sharing.clear());
  watchConnection();
  // What cannot be read starts empty, which is better than a splash screen that never leaves.
  await Promise.allSettled([
    restoreLanguage(),
    useLocalSettings.persist.rehydrate(),
    useDrafts.persist.rehydrate(),
    Promise.allSettled([restoreSession(), restoreCache()]).then(startListening),
  ]);
}
