import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { serverIsHealthy, watchAnswers } from '@/lib/api/http';

const RECHECK_MS = 4_000;

let recheck: ReturnType<typeof setTimeout> | undefined;
let latestNews = 0;

function settle(online: boolean) {
  latestNews += 1;
  clearTimeout(recheck);
  onlineManager.setOnline(online);
  if (!online && focusManager.isFocused()) recheck = setTimeout(checkConnection, RECHECK_MS);
}

/** Asks the server itself. One failed request is not yet "offline", and a signal is not yet "online". */
export async function checkConnection(): Promise<void> {
  const asked = latestNews;
  const healthy = await serverIsHealthy();
  if (healthy || asked === latestNews) settle(healthy);
}

/** Makes react-query's "online" mean that our server answers, and its "focus" the foreground. */
export function watchConnection(): void {
  // NetInfo's own probe would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() =>
    NetInfo.addEventListener(({ isConnected }) =>
      isConnected === false ? settle(false) : checkConnection(),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      if (state === 'active') void checkConnection();
    });
    return () => subscription.remove();
  });
  watchAnswers((answered) => (answered ? settle(true) : checkConnection()));
}
