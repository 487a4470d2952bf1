import { Platform } from 'react-native';

import { BrowserPlayers } from './browser-players';
import { SandboxSheet } from './sandbox-sheet';

export function DevHost() {
  return (
    <>
      {Platform.OS === 'web' && <BrowserPlayers />}
      <SandboxSheet />
    </>
  );
}
