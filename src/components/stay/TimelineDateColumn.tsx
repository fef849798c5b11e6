import { isSameMonth } from 'date-fns/isSameMonth';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { BORDER_WIDTH, RADII, SPACING } from '@/config/theme';
import { parseLocalDate } from '@/domain/time';
import type { LocalDate } from '@/domain/types';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatDate } from '@/i18n/formatters';
import { useTheme } from '@/providers/ThemeProvider';

/** The column has a fixed width, which keeps the line straight from one entry to the next. */
const MAX_DATE_FONT_SCALE = 1.3;

interface TimelineDateColumnProps {
  date: LocalDate;
  today: LocalDate;
  isDateVisible: boolean;
}

export function TimelineDateColumn({ date, today, isDateVisible }: TimelineDateColumnProps) {
  const { colors } = useTheme();
  const { language } = useInterfaceLocale();
  const captions = [formatDate(date, 'weekday', language)];
  if (!isSameMonth(parseLocalDate(date), parseLocalDate(today)))
    captions.unshift(formatDate(date, 'month', language));

  return (
    <View aria-hidden style={styles.column}>
      {isDateVisible && (
        <>
          <Text variant="heading" maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
            {parseLocalDate(date).getDate()}
          </Text>
          <Text
            variant="caption"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}
          >
            {captions.join('\n')}
          </Text>
          <View style={[styles.dot, { backgroundColor: colors.accentFill }]} />
        </>
      )}
      <View style={[styles.line, { backgroundColor: colors.accentSoftFill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: 42, alignItems: 'center' },
  dot: { width: 12, height: 12, marginVertical: SPACING.xs, borderRadius: RADII.pill },
  line: { flex: 1, width: BORDER_WIDTH },
});
