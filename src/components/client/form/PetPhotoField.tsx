import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ImagePickerButton } from '../../photo/ImagePickerButton';

import { PetAvatar } from '@/components/common/PetAvatar';
import type { ClientFormInput } from '@/domain/clientForm';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import type { ImageEncoding } from '@/platform/imageProcessor';
import { storePetPhoto } from '@/services/client/petService';

const PET_PHOTO_ENCODING: ImageEncoding = { maxSidePx: 480, format: 'jpeg', quality: 0.8 };

interface PetPhotoFieldProps {
  clientId: string;
  petIndex: number;
}

export function PetPhotoField({ clientId, petIndex }: PetPhotoFieldProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<ClientFormInput>();
  const {
    field: { value: photoUri, onChange },
  } = useController({ control, name: `pets.${petIndex}.photoUri` });
  const [id, species] = useWatch({
    control,
    name: [`pets.${petIndex}.petId`, `pets.${petIndex}.species`],
  });
  const storeMutation = useAccountMutation(storePetPhoto, { meta: { skipsRefetch: true } });

  async function handlePick(temporaryUri: string) {
    onChange(await storeMutation.mutateAsync({ clientId, temporaryUri }));
  }

  return (
    <ImagePickerButton
      label={t('clients.form.petPhoto')}
      encoding={PET_PHOTO_ENCODING}
      onPick={handlePick}
      removeLabel={t('clients.form.removePhoto')}
      onRemove={photoUri ? () => onChange(null) : undefined}
    >
      <PetAvatar pet={{ id, species, photoUri }} size={76} />
    </ImagePickerButton>
  );
}
