let lockHeld: Promise<void> | undefined;

/** Browser tabs share one queue, so only the tab that holds the lock sends. It passes on when that tab closes. */
export function whenSoleSyncer(callback: () => void): void {
  // Browsers offer locks only over HTTPS and on localhost.
  if (!navigator.locks) return callback();
  lockHeld ??= new Promise((granted) => {
    void navigator.locks.request('dairy-sender', () => {
      granted();
      return new Promise<never>(() => {});
    });
  });
  void lockHeld.then(callback);
}

export function onOtherTabWrite(callback: (key: string) => void): () => void {
  const listener = ({ key }: StorageEvent): void => {
    if (key !== null) callback(key);
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
