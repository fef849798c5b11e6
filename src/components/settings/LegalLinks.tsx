import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/config/theme';
import { useLegalPages } from '@/hooks/settings/useLegalPages';

const LEGAL_PAGES = ['terms', 'privacy'] as const;
/** The row is pinned on the paywall, where larger text would take the body's space. */
const MAX_LINK_FONT_SCALE = 1.3;

export function LegalLinks({ leadingText }: { leadingText?: string }) {
  const { t } = useTranslation();
  const openLegalPage = useLegalPages();

  return (
    <View style={styles.row}>
      {leadingText ? (
        <Text
          variant="caption"
          weight="bold"
          maxFontSizeMultiplier={MAX_LINK_FONT_SCALE}
          style={styles.leadingText}
        >
          {leadingText}
        </Text>
      ) : null}
      {LEGAL_PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          aria-label={t(`settings.legal.${page}`)}
          onPress={() => openLegalPage(page)}
          style={styles.link}
        >
          <Text
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={MAX_LINK_FONT_SCALE}
            style={styles.linkText}
          >
            {t(`settings.legal.${page}Short`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    marginVertical: -SPACING.md,
  },
  leadingText: { flexShrink: 1 },
  link: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  linkText: { textDecorationLine: 'underline' },
});
