import { createStore } from 'zustand/vanilla';

/** Holds `install` while a browser offers to put the app on the home screen. This app is installed already. */
export const installOffer = createStore<{ install?: () => unknown }>(() => ({}));

export function canStartOffline(): boolean {
  return true;
}

/** A phone's app is updated from outside. */
export function keepInstalled(_mayRestart: () => boolean): () => void {
  return () => {};
}

export function lookForUpdate(): void {}

/** A phone never clears an app's storage by itself. */
export function keepStorage(): void {}
