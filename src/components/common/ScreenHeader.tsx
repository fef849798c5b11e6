import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

import { MIN_TARGET_SIZE, SPACING } from '@/config/theme';

/** The header does not scroll, so larger text would take the body's space. */
export const MAX_HEADER_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  leftAction?: 'back' | 'close';
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  rightAction?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leftAction = 'back',
  onBack,
  rightAction,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Both sides take the right action's width, which centers the title on the screen.
  const [sideWidth, setSideWidth] = useState(MIN_TARGET_SIZE);
  const handleBack = onBack ?? (() => navigation.goBack());

  return (
    <View style={styles.header}>
      {/* Not `flexBasis`, whose first value React Native caches for the life of the view. */}
      <View style={[styles.left, { width: sideWidth }]}>
        {leftAction === 'back' && (
          <IconButton icon="chevron-back" aria-label={t('common.back')} onPress={handleBack} />
        )}
        {leftAction === 'close' && (
          <IconButton
            icon="close"
            variant="neutral"
            aria-label={t('common.close')}
            onPress={handleBack}
          />
        )}
      </View>
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant="header"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            tone="secondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.right} onLayout={(event) => setSideWidth(event.nativeEvent.layout.width)}>
        {rightAction}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  // A long title takes the left side's spare width before it is truncated.
  left: { minWidth: MIN_TARGET_SIZE, flexShrink: 1000 },
  titles: { flexGrow: 1, flexShrink: 1 },
  right: {
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '45%',
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
});
