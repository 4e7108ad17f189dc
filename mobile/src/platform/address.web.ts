export function defaultServerAddress(): string {
  return window.location.origin;
}
