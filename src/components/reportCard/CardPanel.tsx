import { View, type ViewProps } from 'react-native';

import { useCardMetrics } from './CardMetricsContext';

import { useTheme } from '@/providers/ThemeProvider';

export function CardPanel({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const { colors } = useTheme();
  const { layout, unit } = useCardMetrics();
  const panelStyle = {
    paddingHorizontal: layout.notePadding * 1.45 * unit,
    paddingVertical: layout.notePadding * unit,
    borderRadius: (layout.notePadding + 6) * unit,
    borderWidth: unit,
    borderColor: colors.accentSoftFill,
    backgroundColor: colors.surface,
  };
  return <View style={[panelStyle, style]}>{children}</View>;
}
