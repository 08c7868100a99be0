import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playSaveHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
