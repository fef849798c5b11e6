import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import { useAccountMutation } from '../useAccountMutation';
import { useBackgroundMutation } from '../useBackgroundMutation';
import { useInterfaceLocale } from '../useInterfaceLocale';
import { useSitter } from '../useSitter';

import { businessProfileSchema, type BusinessProfileValues } from '@/domain/businessProfile';
import { syncAccount } from '@/services/account/accountService';
import { saveBusinessProfile } from '@/services/account/profileService';

interface ProfileForm {
  control: Control<BusinessProfileValues>;
  hasChanges: boolean;
  submitProfile: (onSaved?: () => void) => Promise<void>;
}

export function useProfileForm(): ProfileForm {
  const { businessName, defaultLang, accentColor } = useSitter();
  const { language } = useInterfaceLocale();
  const startSync = useBackgroundMutation(syncAccount);
  const { mutateAsync: saveProfile } = useAccountMutation(saveBusinessProfile, {
    onSuccess: () => startSync(),
  });
  const { control, formState, handleSubmit } = useForm<BusinessProfileValues>({
    resolver: zodResolver(businessProfileSchema),
    defaultValues: {
      businessName,
      defaultLang: businessName === '' ? language : defaultLang,
      accentColor,
      logoChange: null,
    },
  });

  return {
    control,
    hasChanges: formState.isDirty,
    submitProfile: (onSaved) => handleSubmit((values) => saveProfile(values).then(onSaved))(),
  };
}
