import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '@/platform/device';

export const expoHaptics: Haptics = {
  playLightImpact() {
    void impactAsync(ImpactFeedbackStyle.Light);
  },
};
