/** A phone runs one copy of the app, so it is always the syncer. */
export function whenSoleSyncer(callback: () => void): void {
  callback();
}

/** Nothing else writes to a phone's storage, so this never calls back. */
export function onOtherTabWrite(_callback: (key: string) => void): () => void {
  return () => {};
}
