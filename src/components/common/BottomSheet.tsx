import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { MAX_HEADER_FONT_SCALE } from './ScreenHeader';
import { Scrim } from './Scrim';
import { SlideInView } from './SlideInView';
import { Text } from './Text';

import { PAGE_MARGIN, RADII, SPACING } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Must set `isVisible` to false. */
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  /**
   * Called when the sheet has left the screen, provided that it is still mounted. Before that, iOS
   * cannot present another sheet, the camera or the share sheet.
   */
  onDismissed?: () => void;
  /** `fixed` makes the sheet full height, without scrolling or margins: use it for a list. */
  body?: 'scroll' | 'fixed';
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  subtitle,
  onClose,
  onDismissed,
  body = 'scroll',
  footer,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const wasVisibleRef = useRef(isVisible);

  useEffect(() => {
    // Android never calls Modal's `onDismiss`, and can start an activity during the dismissal.
    if (Platform.OS === 'android' && wasVisibleRef.current && !isVisible) onDismissed?.();
    wasVisibleRef.current = isVisible;
  }, [isVisible, onDismissed]);

  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Scrim onPress={onClose} />
        <SlideInView
          initialOffset={120}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            body === 'fixed' && styles.fullHeight,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.fill}>
              <Text
                role="heading"
                variant="header"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="detail" tone="secondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton
              icon="close"
              variant="neutral"
              aria-label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {body === 'scroll' ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </SlideInView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  fullHeight: { flexGrow: 1 },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  content: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.lg },
});
