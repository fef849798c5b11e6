import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createStayFormSchema, getStayFormDefaults, type StayFormValues } from '@/domain/stayForm';
import { toLocalDate } from '@/domain/time';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { useDependencies } from '@/providers/DependenciesContext';
import type { StayFormRecords } from '@/services/stay/stayFormService';
import { saveStay } from '@/services/stay/stayService';

interface StayFormControls {
  form: UseFormReturn<StayFormValues>;
  saveValues: (values: StayFormValues) => Promise<void>;
}

export function useStayForm(records: StayFormRecords): StayFormControls {
  const { client, editedStay, repeatedStay, isExtension } = records;
  const navigation = useNavigation();
  const { cryptography } = useDependencies();
  const { language } = useInterfaceLocale();
  const currentTime = useCurrentTime();
  // The id is fixed for the life of the form, so a repeated save cannot create a second stay.
  const [stayId] = useState(() => editedStay?.id ?? cryptography.createUuid());

  const form = useForm({
    defaultValues: getStayFormDefaults(records, toLocalDate(currentTime)),
    resolver: zodResolver(createStayFormSchema(records, currentTime, language)),
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const saveMutation = useAccountMutation(saveStay);

  async function saveValues(values: StayFormValues): Promise<void> {
    await saveMutation.mutateAsync({ stayId, clientId: client.id, values, isExtension });
    const isAboveStayDetail = editedStay !== null || repeatedStay !== null;
    const createAction = isAboveStayDetail ? StackActions.popTo : StackActions.replace;
    leaveScreen(() => navigation.dispatch(createAction('StayDetail', { stayId })));
  }

  return { form, saveValues };
}
