import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';
import { useGuardedPress, type PressHandler } from './useGuardedPress';

import { SPACING, type Tone } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface SettingsRowProps {
  icon: IconName;
  /** Colors the icon tile; `danger` also colors the label. */
  tone?: Tone;
  label: string;
  description?: string;
  value?: string;
  hasChevron?: boolean;
  disabled?: boolean;
  onPress?: PressHandler;
}

export function SettingsRow({
  icon,
  tone,
  label,
  description,
  value,
  hasChevron = true,
  disabled,
  onPress,
}: SettingsRowProps) {
  const { colors } = useTheme();
  const { isPending, handlePress } = useGuardedPress(onPress);
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <RowLabel
        label={label}
        description={description}
        value={value}
        tone={tone === 'danger' ? 'danger' : 'primary'}
      />
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={isPending}
      accessibilityHint={description}
      disabled={disabled}
      onPress={handlePress}
      style={styles.row}
    >
      {content}
      {isPending && <ActivityIndicator aria-hidden color={colors.secondaryText} />}
      {hasChevron && !isPending && <Icon name="chevron-forward" size={16} tone="secondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
});
