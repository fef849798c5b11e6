import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { RowLabel } from '@/components/common/RowLabel';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/config/theme';
import type { Language } from '@/domain/types';
import { useTheme } from '@/providers/ThemeProvider';

const CHIP_COUNT = 8;

interface PhrasePickerProps {
  clientLanguage: Language;
  onSelect: (phrase: string) => void;
}

/** Lists phrases in the sitter's language, and selects them in the client's. */
export const PhrasePicker = memo(function PhrasePicker({
  clientLanguage,
  onSelect,
}: PhrasePickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const translations: Record<string, string> = t('phrases', {
    returnObjects: true,
    lng: clientLanguage,
  });
  const phrases = Object.entries(t('phrases', { returnObjects: true })).map(([key, label]) => ({
    label,
    translation: translations[key] ?? label,
  }));

  function handleOpenSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function handleSelect(translation: string) {
    setIsSheetVisible(false);
    onSelect(translation);
  }

  return (
    <View style={styles.picker}>
      <IconButton
        icon="chatbubble-ellipses"
        variant="soft"
        aria-label={t('visit.note.allPhrases')}
        onPress={handleOpenSheet}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {phrases.slice(0, CHIP_COUNT).map(({ label, translation }) => (
          <Chip key={label} icon="add" label={label} onPress={() => handleSelect(translation)} />
        ))}
      </ScrollView>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('visit.note.allPhrases')}
        subtitle={t('visit.note.phrasesSubtitle', {
          inLanguage: t(`common.inLanguage.${clientLanguage}`),
        })}
        onClose={() => setIsSheetVisible(false)}
      >
        <View>
          {phrases.map(({ label, translation }) => (
            <Touchable
              key={label}
              aria-label={label}
              onPress={() => handleSelect(translation)}
              style={[styles.row, { borderTopColor: colors.divider }]}
            >
              <RowLabel
                label={label}
                description={translation === label ? undefined : translation}
              />
              <Icon name="add-circle" size={24} tone="accent" />
            </Touchable>
          ))}
        </View>
      </BottomSheet>
    </View>
  );
});

const styles = StyleSheet.create({
  // The chips scroll to the card's border.
  picker: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: -SPACING.lg },
  chips: { gap: 6, paddingRight: SPACING.lg },
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
});
