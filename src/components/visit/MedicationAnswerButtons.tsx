import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { BORDER_WIDTH, RADII, SPACING, type Tone } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';
import type { MedicationAnswer } from '@/services/visit/medicationService';

const MIN_BUTTON_WIDTH = 76;
const OPTIONS: { answer: MedicationAnswer; tone: Tone; icon: IconName }[] = [
  { answer: 'given', tone: 'success', icon: 'checkmark-circle' },
  { answer: 'not_given', tone: 'danger', icon: 'close-circle' },
  { answer: 'not_due', tone: 'info', icon: 'remove-circle' },
];

interface MedicationAnswerButtonsProps {
  label: string;
  value: MedicationAnswer | null;
  onChange: (answer: MedicationAnswer) => void;
}

export function MedicationAnswerButtons({ label, value, onChange }: MedicationAnswerButtonsProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {OPTIONS.map(({ answer, tone, icon }) => {
        const isSelected = answer === value;
        const { text, fill, border } = isSelected
          ? tones[tone]
          : { ...tones.neutral, fill: colors.surface };
        return (
          <Touchable
            key={answer}
            role="radio"
            aria-label={t(`visit.medication.answers.${answer}`)}
            aria-checked={isSelected}
            accessibilityHint={label}
            onPress={() => onChange(answer)}
            style={[styles.button, { flexBasis, backgroundColor: fill, borderColor: border }]}
          >
            <Text variant="caption" weight="bold" align="center" color={text}>
              {t(`visit.medication.answers.${answer}`)}
            </Text>
            {isSelected && (
              <View style={[styles.badge, { backgroundColor: colors.surface }]}>
                <Icon name={icon} size={18} color={text} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    flexGrow: 1,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADII.field,
    borderWidth: BORDER_WIDTH,
  },
  badge: { position: 'absolute', top: -7, right: -5, borderRadius: RADII.pill },
});
