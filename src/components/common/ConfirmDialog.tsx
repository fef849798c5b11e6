import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Scrim } from './Scrim';
import { SlideInView } from './SlideInView';
import { Text } from './Text';

import { PAGE_MARGIN, RADII, SPACING, type Tone } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

export interface ConfirmOptions {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  icon,
  tone = 'accent',
  title,
  message,
  confirmLabel,
  cancelLabel,
  onClose,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const handleCancel = () => onClose(false);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose(false);
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <SlideInView initialOffset={0} style={styles.overlay}>
      <Scrim onPress={handleCancel} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={handleCancel}
        style={[
          styles.dialog,
          {
            backgroundColor: colors.surface,
            borderColor: colors.controlBorder,
            boxShadow: shadows.overlay,
          },
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <IconTile icon={icon} tone={tone} size={64} shape="circle" />
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text tone="secondary" align="center">
            {message}
          </Text>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={handleCancel}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            variant={tone === 'danger' ? 'danger' : 'primary'}
            onPress={() => onClose(true)}
            style={styles.button}
          />
        </View>
      </View>
    </SlideInView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: PAGE_MARGIN,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    // Not on `buttons`: to wrap them, Yoga resolves their `minWidth` against this content width.
    paddingHorizontal: PAGE_MARGIN,
    borderRadius: RADII.sheet,
    borderWidth: 1,
  },
  content: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
  },
  // Labels that do not fit side by side stack, with the confirming button on top.
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    paddingVertical: PAGE_MARGIN,
  },
  button: { flexGrow: 1, minWidth: '45%' },
});
