import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClientTextField } from './ClientTextField';
import { PhoneField } from './PhoneField';
import { CHANNEL_ICONS } from '../channelIcons';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { ClientFormInput } from '@/domain/clientForm';
import { CHANNELS } from '@/domain/types';
import { LANGUAGE_OPTIONS } from '@/i18n/languageOptions';

export function OwnerFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ClientFormInput>();
  const channelOptions = CHANNELS.map((value) => ({
    value,
    label: t(`clients.channels.${value}`),
    icon: CHANNEL_ICONS[value],
  }));

  return (
    <>
      <ClientTextField
        name="ownerName"
        nextName="phone"
        label={t('clients.form.ownerName')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <PhoneField />
      <Controller
        control={control}
        name="channel"
        render={({ field }) => (
          <SegmentedControl
            label={t('clients.form.channel')}
            options={channelOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="lang"
        render={({ field }) => (
          <SegmentedControl
            label={t('clients.form.language')}
            hint={t('clients.form.languageHint')}
            options={LANGUAGE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
