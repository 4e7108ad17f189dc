/** Gives each link with a `#` that opens the app, and takes that part out of the address bar and the history. */
export function onLink(take: (link: string) => void): () => void {
  const read = (): void => {
    const { hash, href, pathname } = window.location;
    if (!hash) return;
    history.replaceState(null, '', pathname);
    take(href);
  };
  read();
  window.addEventListener('hashchange', read);
  return () => window.removeEventListener('hashchange', read);
}
