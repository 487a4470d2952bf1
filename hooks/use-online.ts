import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isOnline = () => onlineManager.isOnline();

/** False without a network, and also while our server does not answer. */
export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);
