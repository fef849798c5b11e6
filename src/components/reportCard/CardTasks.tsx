import { StyleSheet, View } from 'react-native';

import { CardLabel, type CardIconName } from './CardLabel';
import { useCardMetrics } from './CardMetricsContext';

import { TASK_ICONS } from '@/config/taskCatalog';
import type { ToneColors } from '@/config/theme';
import type { CardContent } from '@/domain/cardContent';
import { shortenNames } from '@/domain/shortenNames';
import { joinLabels } from '@/domain/text';
import type { MedicationOutcome } from '@/domain/types';
import { useTheme } from '@/providers/ThemeProvider';

const OUTCOME_ICONS: Record<MedicationOutcome, CardIconName> = {
  given: TASK_ICONS.medication_given,
  not_given: 'close-circle',
};

function useOutcomeTones(): Record<MedicationOutcome, ToneColors> {
  const { tasks, tones } = useTheme();
  return { given: tasks.medication_given, not_given: tones.danger };
}

function CardChip({ icon, text, tone }: { icon: CardIconName; text: string; tone: ToneColors }) {
  const { layout, unit } = useCardMetrics();
  return (
    <CardLabel
      icon={icon}
      text={text}
      size={layout.chipSize}
      color={tone.text}
      style={{
        paddingHorizontal: (3.5 + layout.chipPadding * 1.3) * unit,
        paddingVertical: layout.chipPadding * unit,
        borderRadius: 12 * unit,
        borderWidth: unit,
        borderColor: tone.border,
        backgroundColor: tone.fill,
      }}
    />
  );
}

function MedicationRows({ content: { petNames, report } }: { content: CardContent }) {
  const { layout } = useCardMetrics();
  const outcomeTones = useOutcomeTones();
  // A record keeps the name that its pet had at the time, which `petNames` may no longer hold.
  const shortNames = shortenNames([
    ...petNames,
    ...report.medications.map(({ petName }) => petName),
  ]);

  return (
    <View>
      {report.medications.map(({ outcome, petName, doseLabel, statusLabel }, index) => (
        <CardLabel
          key={index}
          icon={OUTCOME_ICONS[outcome]}
          text={joinLabels([shortNames.get(petName) ?? petName, doseLabel, statusLabel])}
          size={layout.chipSize}
          color={outcomeTones[outcome].text}
        />
      ))}
    </View>
  );
}

export function CardTasks({ content, isCentered }: { content: CardContent; isCentered?: boolean }) {
  const theme = useTheme();
  const outcomeTones = useOutcomeTones();
  const { layout, unit } = useCardMetrics();
  const { tasks, medications } = content.report;
  const usesRows = layout.medicationStyle === 'rows' && medications.length > 0;
  const chipMedications = usesRows ? [] : medications;

  return (
    <>
      {tasks.length + chipMedications.length > 0 && (
        <View
          style={[
            styles.chips,
            isCentered && styles.centered,
            { gap: (1 + layout.gap * 0.4) * unit },
          ]}
        >
          {tasks.map(({ code, label }, index) => (
            <CardChip key={index} icon={TASK_ICONS[code]} text={label} tone={theme.tasks[code]} />
          ))}
          {chipMedications.map(({ outcome, label }, index) => (
            <CardChip
              key={index}
              icon={OUTCOME_ICONS[outcome]}
              text={label}
              tone={outcomeTones[outcome]}
            />
          ))}
        </View>
      )}
      {usesRows && <MedicationRows content={content} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
  centered: { justifyContent: 'center' },
});
