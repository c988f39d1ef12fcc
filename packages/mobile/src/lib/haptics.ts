import * as Haptics from 'expo-haptics';

// A phone without a motor rejects these, and there is nothing to tell the user.
const ignore = (): void => undefined;

export const feelTick = (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
export const feelSuccess = (): void =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
