import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '@/components/common/FormField';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { BORDER_WIDTH, FIXED_COLORS, getTheme, RADII } from '@/config/theme';
import { ACCENT_COLORS, type AccentColor } from '@/domain/types';
import { useTheme } from '@/providers/ThemeProvider';

interface AccentPickerProps {
  value: AccentColor;
  onChange: (accentColor: AccentColor) => void;
}

export function AccentPicker({ value, onChange }: AccentPickerProps) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const label = t('account.profile.accentColor');

  return (
    <FormField label={label}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {ACCENT_COLORS.map((accentColor) => {
          const { accentFill, accentText } = getTheme(colorScheme, accentColor).colors;
          const isSelected = accentColor === value;
          return (
            <Touchable
              key={accentColor}
              role="radio"
              aria-label={t(`account.profile.accentColors.${accentColor}`)}
              aria-checked={isSelected}
              onPress={() => onChange(accentColor)}
              style={[
                styles.ring,
                { borderColor: isSelected ? accentText : FIXED_COLORS.transparent },
              ]}
            >
              <View style={[styles.swatch, { backgroundColor: accentFill }]}>
                {isSelected && <Icon name="checkmark" tone="onAccent" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: { width: 46, height: 46, padding: 2, borderRadius: RADII.pill, borderWidth: BORDER_WIDTH },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
