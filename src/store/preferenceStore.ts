import { create } from 'zustand';

import type { Language } from '@/domain/types';

export interface Preferences {
  language: Language | 'system';
  appearance: 'light' | 'dark' | 'system';
}

export const usePreferenceStore = create<Preferences>(() => ({
  language: 'system',
  appearance: 'system',
}));
