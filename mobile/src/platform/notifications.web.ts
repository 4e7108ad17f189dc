export async function mayNotify(): Promise<boolean> {
  return Notification.permission === 'granted';
}

export async function askToNotify(): Promise<boolean> {
  return (await Notification.requestPermission()) === 'granted';
}

export async function showNotification(id: string, title: string, body: string): Promise<void> {
  // The tag makes one notification of the same alert from several tabs.
  const options = { body, tag: id };
  // Chrome on Android shows one only through a service worker.
  const worker = await navigator.serviceWorker?.getRegistration();
  if (worker?.active) await worker.showNotification(title, options);
  else new Notification(title, options);
}
