/** On a phone, the navigators and modals hear the Back button themselves. */
export function onBrowserBack(_goBack: () => boolean): () => void {
  return () => {};
}
