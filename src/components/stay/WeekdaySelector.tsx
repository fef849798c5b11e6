import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SelectionTile } from './SelectionTile';

import { FormField } from '@/components/common/FormField';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { MIN_TARGET_SIZE, SPACING } from '@/config/theme';
import { ALL_WEEKDAYS } from '@/domain/staySchedule';
import { addLocalDays, parseLocalDate } from '@/domain/time';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatDate } from '@/i18n/formatters';

/** Any week from Monday to Sunday: its dates supply the localized weekday names. */
const REFERENCE_WEEK = ALL_WEEKDAYS.map((dayOffset) => addLocalDays('2024-01-01', dayOffset));
/** On a narrow screen, Saturday and Sunday wrap together. */
const DAY_GROUPS = [REFERENCE_WEEK.slice(0, 5), REFERENCE_WEEK.slice(5)];

interface WeekdaySelectorProps {
  value: number[];
  error?: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdaySelector({ value, error, onChange }: WeekdaySelectorProps) {
  const { t } = useTranslation();
  const { language } = useInterfaceLocale();
  // Without a width, Yoga would give each group of growing tiles a line of its own.
  const dayWidth = MIN_TARGET_SIZE * Math.max(1, useWindowDimensions().fontScale) + SPACING.xs;

  return (
    <FormField label={t('stays.form.weekdays')} error={error}>
      <View style={styles.row}>
        {DAY_GROUPS.map((dates) => (
          <View
            key={dates[0]}
            style={[
              styles.row,
              { flexGrow: dates.length, width: dates.length * dayWidth - SPACING.xs },
            ]}
          >
            {dates.map((date) => {
              const weekday = parseLocalDate(date).getDay();
              const isSelected = value.includes(weekday);
              const tone = isSelected ? 'accent' : 'secondary';
              return (
                <SelectionTile
                  key={date}
                  aria-label={formatDate(date, 'fullWeekday', language)}
                  option={weekday}
                  selection={value}
                  onChange={onChange}
                  style={styles.tile}
                >
                  <Text variant="caption" weight="extraBold" tone={tone}>
                    {formatDate(date, 'weekday', language)}
                  </Text>
                  <Icon name={isSelected ? 'checkmark' : 'remove'} size={14} tone={tone} />
                </SelectionTile>
              );
            })}
          </View>
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  tile: { flexGrow: 1, flexDirection: 'column', paddingVertical: SPACING.sm },
});
