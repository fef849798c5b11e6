import type { StyleProp, TextStyle } from 'react-native';

import { useCardMetrics } from './CardMetricsContext';
import { CardText } from './CardText';

import { useTheme } from '@/providers/ThemeProvider';

export function CardNote({ style }: { style?: StyleProp<TextStyle> }) {
  const { colors } = useTheme();
  const { layout } = useCardMetrics();
  return (
    <CardText size={layout.noteSize} weight="semiBold" color={colors.text} style={style}>
      {layout.note}
    </CardText>
  );
}
