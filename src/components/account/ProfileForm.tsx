import type { ReactNode } from 'react';
import {
  Controller,
  useController,
  useWatch,
  type Control,
  type FieldError,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccentPicker } from './AccentPicker';
import { LogoField } from './LogoField';

import { FormField } from '@/components/common/FormField';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import { SampleReportCard } from '@/components/reportCard/SampleReportCard';
import { MAX_BUSINESS_NAME_LENGTH } from '@/config/limits';
import { BORDER_WIDTH, RADII, SPACING } from '@/config/theme';
import type { BusinessProfileValues } from '@/domain/businessProfile';
import { normalizeLine } from '@/domain/text';
import { useSitter } from '@/hooks/useSitter';
import { LANGUAGE_OPTIONS } from '@/i18n/languageOptions';
import { useDependencies } from '@/providers/DependenciesContext';
import { ThemeProvider, useTheme } from '@/providers/ThemeProvider';

interface ProfileFormProps {
  control: Control<BusinessProfileValues>;
  header?: ReactNode;
  footer: ReactNode;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** The whole page takes the selected accent before it is saved. */
export function ProfileForm({ control, header, footer, children }: ProfileFormProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { fileStorage } = useDependencies();
  const sitter = useSitter();
  const businessName = normalizeLine(useWatch({ control, name: 'businessName' }));
  const { field: logoChange } = useController({ control, name: 'logoChange' });
  const { field: accentColor } = useController({ control, name: 'accentColor' });
  const { field: defaultLang } = useController({ control, name: 'defaultLang' });

  const savedLogoUri = sitter.logoUri && fileStorage.getFileUri(sitter.logoUri);
  const logoUri = logoChange.value ? logoChange.value.temporaryUri : savedLogoUri;

  function getNameErrorMessage({ message }: FieldError): string {
    return message === 'too_long'
      ? t('common.tooLong', { max: MAX_BUSINESS_NAME_LENGTH })
      : t('account.profile.businessNameRequired');
  }

  return (
    <ThemeProvider colorScheme={colorScheme} accentColor={accentColor.value}>
      <Screen header={header} footer={footer}>
        {children}
        <LogoField
          businessName={businessName}
          logoUri={logoUri}
          onChange={(temporaryUri) => logoChange.onChange({ temporaryUri })}
        />
        <Controller
          control={control}
          name="businessName"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('account.profile.businessName')}
              placeholder={t('account.profile.businessNamePlaceholder')}
              error={fieldState.error && getNameErrorMessage(fieldState.error)}
              value={field.value}
              onChangeText={field.onChange}
              autoCapitalize="words"
              autoCorrect={false}
              textContentType="organizationName"
              enterKeyHint="done"
            />
          )}
        />
        <SegmentedControl
          label={t('account.profile.defaultLang')}
          options={LANGUAGE_OPTIONS}
          value={defaultLang.value}
          onChange={defaultLang.onChange}
        />
        <AccentPicker value={accentColor.value} onChange={accentColor.onChange} />
        <FormField label={t('account.profile.preview')}>
          <View
            style={[
              styles.cardFrame,
              { borderColor: colors.controlBorder, backgroundColor: colors.surface },
            ]}
          >
            <SampleReportCard
              businessName={businessName || t('account.profile.businessNamePlaceholder')}
              logoUri={logoUri}
              accentColor={accentColor.value}
              language={defaultLang.value}
            />
          </View>
        </FormField>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  cardFrame: { padding: SPACING.xs, borderRadius: RADII.sheet, borderWidth: BORDER_WIDTH },
});
