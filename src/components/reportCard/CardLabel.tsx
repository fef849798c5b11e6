import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useCardMetrics } from './CardMetricsContext';
import { CardText } from './CardText';

import type { FontWeight } from '@/config/theme';

export type CardIconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface CardLabelProps {
  icon: CardIconName;
  text: string;
  /** In design units. */
  size: number;
  color: string;
  iconColor?: string;
  weight?: FontWeight;
  style?: StyleProp<ViewStyle>;
}

export function CardLabel({
  icon,
  text,
  size,
  color,
  iconColor = color,
  weight,
  style,
}: CardLabelProps) {
  const { unit } = useCardMetrics();
  return (
    <View style={[styles.row, { gap: size * 0.32 * unit }, style]}>
      <MaterialCommunityIcons name={icon} size={size * 1.16 * unit} color={iconColor} />
      <CardText size={size} color={color} weight={weight} style={styles.text}>
        {text}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
