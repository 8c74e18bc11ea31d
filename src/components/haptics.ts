import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Confirms a save or a reached goal. A device without a haptic engine stays silent. */
export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
