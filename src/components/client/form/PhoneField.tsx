import type { CountryCode } from 'libphonenumber-js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { CountryList } from './CountryList';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { Touchable } from '@/components/common/Touchable';
import { BORDER_WIDTH, SPACING } from '@/config/theme';
import type { ClientFormInput } from '@/domain/clientForm';
import { parsePhoneInput, toPhoneInput } from '@/domain/phoneNumber';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { getCountry } from '@/i18n/countries';
import { useTheme } from '@/providers/ThemeProvider';

/** The country shares one line with the number. */
const MAX_COUNTRY_FONT_SCALE = 1.2;

export function PhoneField() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useInterfaceLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<ClientFormInput, 'phone'>({ name: 'phone' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const country = getCountry(value.country, language);

  /** Shows how the number was understood. Reformatting on each key would move the caret. */
  function handleBlur() {
    const phone = parsePhoneInput(value);
    if (phone) onChange(toPhoneInput(phone, value.country));
    onBlur();
  }

  function handleOpenSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function handleSelectCountry(code: CountryCode) {
    setIsSheetVisible(false);
    onChange({ ...value, country: code });
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t('clients.form.phone')}
        hint={country.name}
        error={fieldState.error?.message}
        value={value.text}
        onChangeText={(text) => onChange({ ...value, text })}
        onBlur={handleBlur}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        leading={
          <Touchable
            aria-label={`${t('clients.form.country')}, ${country.name} ${country.callingCode}`}
            onPress={handleOpenSheet}
            style={[styles.country, { borderColor: colors.divider }]}
          >
            <Text variant="label" maxFontSizeMultiplier={MAX_COUNTRY_FONT_SCALE}>
              {country.code} {country.callingCode}
            </Text>
            <Icon name="chevron-down" size={14} tone="secondary" />
          </Touchable>
        }
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('clients.form.country')}
        body="fixed"
        onClose={() => setIsSheetVisible(false)}
      >
        <CountryList value={value.country} onSelect={handleSelectCountry} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  country: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: SPACING.xs,
    paddingRight: SPACING.sm,
    borderRightWidth: BORDER_WIDTH,
  },
});
