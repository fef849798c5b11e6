import { FlashList } from '@shopify/flash-list';
import type { CountryCode } from 'libphonenumber-js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoResultsState } from '../NoResultsState';

import { Icon } from '@/components/common/Icon';
import { RowLabel } from '@/components/common/RowLabel';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PAGE_MARGIN, SPACING } from '@/config/theme';
import { filterBySearch, toSearchKey } from '@/domain/text';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { listCountries } from '@/i18n/countries';
import { useTheme } from '@/providers/ThemeProvider';

interface CountryListProps {
  value: CountryCode;
  onSelect: (code: CountryCode) => void;
}

export function CountryList({ value, onSelect }: CountryListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useInterfaceLocale();
  const [searchText, setSearchText] = useState('');
  const countries = useMemo(
    () =>
      listCountries(language)
        .map((country) => ({
          ...country,
          searchKey: toSearchKey(`${country.name} ${country.code} ${country.callingCode}`),
        }))
        .sort((first, second) => Number(second.code === value) - Number(first.code === value)),
    [language, value]
  );

  return (
    <>
      <SearchField
        label={t('clients.form.searchCountries')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <FlashList
        data={filterBySearch(countries, searchText)}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name, callingCode } }) => (
          <Touchable
            role="radio"
            aria-label={`${name} ${callingCode}`}
            aria-checked={code === value}
            onPress={() => onSelect(code)}
            style={[styles.row, { borderColor: colors.divider }]}
          >
            <RowLabel label={name} tone={code === value ? 'accent' : 'primary'} />
            {code === value && <Icon name="checkmark-circle" tone="accent" />}
            <Text variant="label" tone="secondary">
              {callingCode}
            </Text>
          </Touchable>
        )}
        ListEmptyComponent={NoResultsState}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: PAGE_MARGIN },
  content: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    borderBottomWidth: 1,
  },
});
