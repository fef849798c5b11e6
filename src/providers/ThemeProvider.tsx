import { createContext, useContext, useMemo, type ReactNode } from 'react';

import { getTheme, type ColorScheme, type Theme } from '@/config/theme';
import type { AccentColor } from '@/domain/types';

// The default lets an error boundary above every provider render its fallback.
const ThemeContext = createContext(getTheme('light', 'pink'));

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  accentColor: AccentColor;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, accentColor, children }: ThemeProviderProps) {
  const theme = useMemo(() => getTheme(colorScheme, accentColor), [colorScheme, accentColor]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
