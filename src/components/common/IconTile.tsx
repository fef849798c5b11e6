import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';

import { RADII, type Tone } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({ icon, tone = 'accent', size = 36, shape = 'square' }: IconTileProps) {
  const { tones } = useTheme();
  const borderRadius = shape === 'circle' ? RADII.pill : size / 3;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tones[tone].fill },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
