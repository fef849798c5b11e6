import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PRODUCT_KEYS } from './productKeys';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { BORDER_WIDTH, RADII, SPACING } from '@/config/theme';
import type { Product, ProductId } from '@/platform/billing';
import { useTheme } from '@/providers/ThemeProvider';

interface ProductPickerProps {
  products: Product[];
  selectedProduct: Product;
  onSelect: (productId: ProductId) => void;
}

export function ProductPicker({ products, selectedProduct, onSelect }: ProductPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('billing.title')} style={styles.row}>
        {products.map(({ productId, displayPrice }) => {
          const isSelected = productId === selectedProduct.productId;
          const name = t(`billing.products.${PRODUCT_KEYS[productId]}.name`);
          const detail = t(`billing.products.${PRODUCT_KEYS[productId]}.detail`);
          return (
            <Touchable
              key={productId}
              role="radio"
              aria-label={`${name}, ${displayPrice}, ${detail}`}
              aria-checked={isSelected}
              onPress={() => onSelect(productId)}
              style={[
                styles.option,
                {
                  backgroundColor: colors.surface,
                  borderColor: isSelected ? colors.accentFill : colors.border,
                },
              ]}
            >
              <Text variant="label" weight="extraBold">
                {name}
              </Text>
              <Text variant="heading" tone={isSelected ? 'accent' : 'primary'}>
                {displayPrice}
              </Text>
              <Text variant="caption" tone="secondary" align="center">
                {detail}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" tone="secondary" align="center">
        {t(`billing.products.${PRODUCT_KEYS[selectedProduct.productId]}.terms`, {
          price: selectedProduct.displayPrice,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  // Options that do not fit side by side, with a long price or large text, stack.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  option: {
    flexGrow: 1,
    minWidth: '47%',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
  },
});
