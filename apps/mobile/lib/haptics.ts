import * as Haptics from "expo-haptics"

// A device without a vibration motor refuses, which is nothing to tell the user about.
const quietly = (feedback: Promise<void>) => void feedback.catch(() => {})

export const haptics = {
  select: () => quietly(Haptics.selectionAsync()),
  success: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
}
