import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A short buzz. A device that cannot give one has not failed at what it confirms. */
export function tick(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
