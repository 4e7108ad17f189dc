// The web app as an installed app. A new version downloads in the background, and takes over only when `mayRestart` says so.
import { createStore } from 'zustand/vanilla';

const HOME = '/app/';
const MAIN_SCRIPT = /\/index-[0-9a-f]{32}\.js/;
const RESTART_CHECK_MS = 2000;

/** Browsers have this only over HTTPS and on localhost. */
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
let registration: ServiceWorkerRegistration | undefined;
let mayRestart = (): boolean => false;

export const installOffer = createStore<{ install?: () => unknown }>(() => ({}));

window.addEventListener('beforeinstallprompt', (offer) => {
  const install = (): void => {
    // An offer can be taken up once.
    installOffer.setState({ install: undefined });
    void (offer as Event & { prompt(): Promise<void> }).prompt();
  };
  installOffer.setState({ install });
});

export function canStartOffline(): boolean {
  return !!workers;
}

async function register(): Promise<void> {
  if (!__DEV__) registration = await workers?.register(`${HOME}sw.js`);
}

export function keepInstalled(isAtRest: () => boolean): () => void {
  mayRestart = isAtRest;
  if (!workers) return () => {};
  /** The worker whose files this page runs. A first visit has none until the first one claims it. */
  let own = workers.controller;
  const restartIfDue = (): void => {
    own ??= workers.controller;
    if (!mayRestart()) return;
    if (workers.controller !== own) location.reload();
    else registration?.waiting?.postMessage('takeOver');
  };
  workers.addEventListener('controllerchange', restartIfDue);
  const timer = setInterval(restartIfDue, RESTART_CHECK_MS);
  register().catch(() => undefined);
  return () => {
    workers.removeEventListener('controllerchange', restartIfDue);
    clearInterval(timer);
  };
}

/** With no worker, a restart needs the server. So it happens at once after an answer, or not at all. */
async function restartIfNewer(): Promise<void> {
  if (!mayRestart()) return;
  const [script] = MAIN_SCRIPT.exec(await (await fetch(HOME)).text()) ?? [];
  if (script && !document.querySelector(`script[src$="${script}"]`) && mayRestart()) location.reload();
}

/** It also finishes a first install that lost its signal. */
export function lookForUpdate(): void {
  (workers ? register().then(() => registration?.update()) : restartIfNewer()).catch(() => undefined);
}

/** Without this, a browser that is short of room may clear the queue. */
export function keepStorage(): void {
  navigator.storage?.persist().catch(() => undefined);
}
