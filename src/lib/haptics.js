import * as Haptics from 'expo-haptics';

// A phone without a vibrator rejects, which needs no handling.
const ignoreRejection = (promise) => promise.catch(() => {});

export const playTapHaptic = () =>
  ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));

export const playSuccessHaptic = () =>
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));

export const playErrorHaptic = () =>
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
