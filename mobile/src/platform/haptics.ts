import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A short buzz. A device that cannot give one has not failed at what it confirms. */
export function tick(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}

/** Several buzzes, which nobody can take for a `tick`. */
export function alarm(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(() => {});
}
