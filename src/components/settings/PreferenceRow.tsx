import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common/Icon';
import { OptionSheet } from '@/components/common/OptionSheet';
import { SettingsRow } from '@/components/common/SettingsRow';
import type { Tone } from '@/config/theme';

interface PreferenceRowProps<Value> {
  icon: IconName;
  tone: Tone;
  label: string;
  /** The choices that override the phone's setting. */
  overrides: { value: Value; label: string }[];
  value: Value | 'system';
  onChange: (value: Value | 'system') => void;
}

export function PreferenceRow<Value extends string>({
  overrides,
  value,
  onChange,
  ...rowProps
}: PreferenceRowProps<Value>) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = [
    {
      value: 'system' as const,
      label: t('settings.system'),
      description: t('settings.systemDetail'),
    },
    ...overrides,
  ];

  return (
    <>
      <SettingsRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={rowProps.label}
        options={options}
        value={value}
        onChange={onChange}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
