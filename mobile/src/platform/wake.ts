import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo's own probe would call Google. Whether our server answers is learnt by sending to it.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the network returns or changes kind, and when the app comes to the front. */
export function onWake(callback: () => void): () => void {
  let previous: string | undefined;
  const stopNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
    const current = isConnected ? type : 'none';
    if (isConnected && previous !== undefined && previous !== current) callback();
    previous = current;
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') callback();
  });
  return () => {
    stopNetwork();
    appState.remove();
  };
}

export function isForeground(): boolean {
  return AppState.currentState !== 'background';
}
