export function onWake(callback: () => void): () => void {
  const listening = new AbortController();
  window.addEventListener('online', () => callback(), { signal: listening.signal });
  document.addEventListener('visibilitychange', () => isForeground() && callback(), { signal: listening.signal });
  return () => listening.abort();
}

export function isForeground(): boolean {
  return document.visibilityState === 'visible';
}
