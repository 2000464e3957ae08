import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticEffect, Haptics } from '../haptics';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  longPress: HapticFeedbackTypes.impactMedium,
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
};

export const deviceHaptics: Haptics = {
  playEffect: (effect) => trigger(FEEDBACK_TYPES[effect]),
};
