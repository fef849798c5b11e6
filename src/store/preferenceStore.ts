import { create } from 'zustand';

import type { Language } from '@/domain/types';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface Preferences {
  language: Language | 'system';
  appearance: (typeof APPEARANCES)[number];
}

export const usePreferenceStore = create<Preferences>(() => ({
  language: 'system',
  appearance: 'system',
}));
