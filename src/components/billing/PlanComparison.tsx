import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { MAX_FREE_CLIENT_COUNT } from '@/config/limits';
import { SPACING } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

/** The largest scale at which a word fits its fixed-width column. */
const MAX_CELL_FONT_SCALE = 1.15;

/** A boolean says whether the plan includes the feature. */
type CellValue = string | boolean;

function ComparisonCell({ value, isPro = false }: { value: CellValue; isPro?: boolean }) {
  const tone = isPro ? 'accent' : 'secondary';
  return (
    <View style={isPro ? styles.proCell : styles.freeCell}>
      {value === true ? (
        <Icon name="checkmark-circle" tone={tone} />
      ) : (
        <Text
          variant="detail"
          weight={isPro ? 'extraBold' : 'semiBold'}
          tone={tone}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {value || '–'}
        </Text>
      )}
    </View>
  );
}

export function PlanComparison() {
  const { t } = useTranslation('translation', { keyPrefix: 'billing.comparison' });
  const { colors } = useTheme();
  const rows = [
    { feature: t('clients'), free: String(MAX_FREE_CLIENT_COUNT), pro: t('unlimited') },
    { feature: t('journal'), free: false, pro: true },
    { feature: t('visits'), free: true, pro: true },
    { feature: t('cards'), free: true, pro: true },
    { feature: t('pdf'), free: true, pro: true },
  ];

  function describeCell(value: CellValue): string {
    if (typeof value === 'string') return value;
    return t(value ? 'included' : 'excluded');
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <ComparisonCell value={t('free')} />
        <ComparisonCell value={t('pro')} isPro />
      </View>
      {rows.map(({ feature, free, pro }) => (
        <View
          key={feature}
          accessible
          aria-label={t('rowLabel', { feature, free: describeCell(free), pro: describeCell(pro) })}
          style={[styles.row, styles.featureRow, { borderTopColor: colors.divider }]}
        >
          <Text variant="label" weight="semiBold" style={styles.feature}>
            {feature}
          </Text>
          <ComparisonCell value={free} />
          <ComparisonCell value={pro} isPro />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs, paddingHorizontal: 14 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.sm,
  },
  featureRow: { borderTopWidth: 1 },
  feature: { flex: 1 },
  freeCell: { width: 54, alignItems: 'center' },
  proCell: { width: 78, alignItems: 'center' },
});
