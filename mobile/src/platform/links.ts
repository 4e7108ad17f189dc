/** A link opens in the phone's browser, never in this app, which takes a pasted one as its server address. */
export function onLink(_take: (link: string) => void): () => void {
  return () => {};
}
