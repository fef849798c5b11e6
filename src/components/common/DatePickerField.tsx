import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { PressableField, type PressableFieldProps } from './PressableField';

import { PAGE_MARGIN } from '@/config/theme';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import type { DatePickerProps } from '@/platform/datePicker';
import { useDependencies } from '@/providers/DependenciesContext';
import { useTheme } from '@/providers/ThemeProvider';

type DatePickerFieldProps = Omit<PressableFieldProps, 'onPress'> &
  Pick<DatePickerProps, 'mode' | 'initialValue' | 'onConfirm'>;

/** Opens the system picker for DateField and TimeField. */
export function DatePickerField({
  mode,
  initialValue,
  onConfirm,
  ...fieldProps
}: DatePickerFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useDependencies();
  const { colors, colorScheme } = useTheme();
  const { language } = useInterfaceLocale();
  const [isOpen, setIsOpen] = useState(false);

  function handleClose() {
    setIsOpen(false);
  }

  function handleConfirm(date: Date) {
    setIsOpen(false);
    onConfirm(date);
  }

  return (
    <>
      <PressableField {...fieldProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DatePicker
          mode={mode}
          initialValue={initialValue}
          language={language}
          colorScheme={colorScheme}
          accentColor={colors.accentText}
          onConfirm={handleConfirm}
          onDismiss={handleClose}
          renderSheet={(picker, confirmSelection) => (
            <BottomSheet
              isVisible
              title={fieldProps.label}
              onClose={handleClose}
              footer={<Button label={t('common.done')} onPress={confirmSelection} />}
            >
              <View style={styles.picker}>{picker}</View>
            </BottomSheet>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The iOS calendar needs the full width of a 320-point screen.
  picker: { alignItems: 'center', marginHorizontal: -PAGE_MARGIN },
});
