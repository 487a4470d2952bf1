import { useRef } from 'react';

/** Closes a sheet or dialog first and acts afterwards: iOS cannot present or leave a screen beneath one. */
export function useAfterClose(close: () => void) {
  const waiting = useRef<() => void>(undefined);

  function closeThen(action: () => void) {
    waiting.current = action;
    close();
  }

  function onClosed() {
    waiting.current?.();
    waiting.current = undefined;
  }

  return { closeThen, onClosed };
}
