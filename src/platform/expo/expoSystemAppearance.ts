import { Appearance } from 'react-native';

import type { SystemAppearance } from '@/platform/device';

export const expoSystemAppearance: SystemAppearance = {
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  },
};
