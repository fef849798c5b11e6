import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  createClientFormSchema,
  createPetValues,
  toPetValues,
  type ClientFormInput,
  type ClientValues,
} from '@/domain/clientForm';
import { getDefaultCountry, toPhoneInput } from '@/domain/phoneNumber';
import type { Language } from '@/domain/types';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSitter } from '@/hooks/useSitter';
import { useDependencies } from '@/providers/DependenciesContext';
import { useDialog } from '@/providers/DialogProvider';
import { useToast } from '@/providers/ToastProvider';
import { deleteClient } from '@/services/client/clientDeletionService';
import { saveClient, type ClientProfile } from '@/services/client/clientService';
import type { AppDependencies } from '@/services/dependencies';

interface ClientFormControls {
  form: UseFormReturn<ClientFormInput, unknown, ClientValues>;
  clientId: string;
  submitForm: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
}

function getDefaultValues(
  { deviceLocale, cryptography }: AppDependencies,
  profile: ClientProfile | null,
  defaultLang: Language
): ClientFormInput {
  const country = getDefaultCountry(deviceLocale.getRegionCode(), defaultLang);
  if (!profile) {
    return {
      ownerName: '',
      phone: { text: '', country },
      channel: 'sms',
      lang: defaultLang,
      pets: [createPetValues(cryptography.createUuid())],
    };
  }
  const { ownerName, phone, channel, lang } = profile.client;
  const pets = profile.pets.filter((pet) => pet.archivedAt === null).map(toPetValues);
  return { ownerName, phone: toPhoneInput(phone, country), channel, lang, pets };
}

/** Creates a client when `profile` is null. */
export function useClientForm(profile: ClientProfile | null): ClientFormControls {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const { defaultLang } = useSitter();
  const { confirmAction } = useDialog();
  const { showToast } = useToast();
  // The id is fixed for the life of the form, so a repeated save cannot create a second client.
  const [clientId] = useState(() => profile?.client.id ?? dependencies.cryptography.createUuid());
  const [defaultValues] = useState(() => getDefaultValues(dependencies, profile, defaultLang));

  const resolver = useMemo(() => zodResolver(createClientFormSchema(t)), [t]);
  const form = useForm({ defaultValues, resolver });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const saveMutation = useAccountMutation(saveClient);
  const deleteMutation = useAccountMutation(deleteClient, {
    onSuccess() {
      showToast({ message: t('clients.deleted') });
      leaveScreen(() => navigation.dispatch(StackActions.popToTop()));
    },
  });

  async function saveValues(values: ClientValues): Promise<void> {
    const { status } = await saveMutation.mutateAsync({ clientId, values });
    if (status === 'client_limit_reached') {
      navigation.navigate('Paywall', { reason: 'client_limit' });
    } else if (profile) {
      leaveScreen(() => navigation.goBack());
    } else {
      leaveScreen(() =>
        navigation.dispatch(StackActions.replace('StayForm', { clientId, isNewClient: true }))
      );
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'trash',
      tone: 'danger',
      title: t('clients.deleteDialog.title', { name: defaultValues.ownerName }),
      message: t('clients.deleteDialog.message'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await deleteMutation.mutateAsync(clientId);
  }

  return { form, clientId, submitForm: form.handleSubmit(saveValues), confirmDeletion };
}
