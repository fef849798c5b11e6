import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { ImageButton } from '@/components/common/ImageButton';
import { PetAvatar } from '@/components/common/PetAvatar';
import type { ClientFormInput } from '@/domain/clientForm';
import { useImagePicker } from '@/hooks/photo/useImagePicker';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import type { ImageEncoding } from '@/platform/imageProcessor';
import { storePetPhoto } from '@/services/client/petService';
import type { PhotoSource } from '@/services/photo/photoPickerService';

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
  const pickImage = useImagePicker(PET_PHOTO_ENCODING);
  const storeMutation = useAccountMutation(storePetPhoto, { meta: { skipsRefetch: true } });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function handlePick(source: PhotoSource) {
    const image = await pickImage(source);
    if (image) onChange(await storeMutation.mutateAsync({ clientId, temporaryUri: image.uri }));
  }

  function handleOpenSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  const actions: SheetAction[] = [
    { icon: 'camera', label: t('clients.form.takePhoto'), onPress: () => handlePick('camera') },
    { icon: 'images', label: t('clients.form.choosePhoto'), onPress: () => handlePick('library') },
  ];
  if (photoUri) {
    actions.push({
      icon: 'trash',
      tone: 'danger',
      label: t('clients.form.removePhoto'),
      onPress: () => onChange(null),
    });
  }

  return (
    <>
      <ImageButton
        aria-label={t('clients.form.petPhoto')}
        isLoading={storeMutation.isPending}
        onPress={handleOpenSheet}
      >
        <PetAvatar pet={{ id, species, photoUri }} size={76} />
      </ImageButton>
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('clients.form.petPhoto')}
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
