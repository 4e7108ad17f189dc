// The app keeps two entries in the browser's history, and sits on the second. Back lands on the first, so the app hears
// of it, and steps forward again. It adds an entry only at a tap or a key, since Chrome's Back skips any other.

/** `goBack` gives false when there is nothing to go back from. The next press then leaves the app. */
export function onBrowserBack(goBack: () => boolean): () => void {
  const listening = new AbortController();
  const options = { signal: listening.signal, capture: true };
  const addEntry = (): void => {
    if (history.state === 'app') return;
    history.replaceState('back', '');
    history.pushState('app', '');
  };
  window.addEventListener('click', addEntry, options);
  window.addEventListener('keydown', addEntry, options);
  window.addEventListener('popstate', ({ state }) => state === 'back' && goBack() && history.forward(), options);
  return () => listening.abort();
}
