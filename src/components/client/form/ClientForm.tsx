import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OwnerFields } from './OwnerFields';
import { PetListFields } from './PetListFields';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useClientForm } from '@/hooks/client/useClientForm';
import type { ClientProfile } from '@/services/client/clientService';

/** Creates a client when `profile` is null. */
export function ClientForm({ profile }: { profile: ClientProfile | null }) {
  const { t } = useTranslation();
  const { form, clientId, submitForm, confirmDeletion } = useClientForm(profile);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(profile ? 'clients.editClient' : 'clients.form.newTitle')}
          rightAction={
            profile && (
              <IconButton
                icon="trash-outline"
                tone="danger"
                aria-label={t('clients.deleteClient')}
                onPress={confirmDeletion}
              />
            )
          }
        />
      }
      footer={<Button label={t('clients.form.save')} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <OwnerFields />
        <PetListFields clientId={clientId} savedPets={profile?.pets ?? []} />
      </FormProvider>
    </Screen>
  );
}
