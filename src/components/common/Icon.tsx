import Ionicons from '@expo/vector-icons/Ionicons';

import { getTextColor, type TextTone } from './Text';

import { useTheme } from '@/providers/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone` with another theme color. */
  color?: string;
}

export function Icon({ name, size = 20, tone = 'primary', color }: IconProps) {
  const theme = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? getTextColor(theme, tone)} />
  );
}
