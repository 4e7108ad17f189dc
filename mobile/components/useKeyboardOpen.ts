import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watchKeyboard(changed: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', changed),
    Keyboard.addListener('keyboardDidHide', changed),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

export function useKeyboardOpen(): boolean {
  return useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
}
