import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Photo } from '@/domain/types';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useDialog } from '@/providers/DialogProvider';
import { deletePhoto, setCoverPhoto } from '@/services/photo/photoService';

interface PhotoActions {
  makeCover: (photo: Photo) => Promise<void>;
  /** Asks first, and leaves the screen after the last photo. */
  requestDeletion: (photo: Photo) => Promise<void>;
}

export function usePhotoActions(photoCount: number): PhotoActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useDialog();
  const coverMutation = useAccountMutation(setCoverPhoto);
  const deleteMutation = useAccountMutation(deletePhoto);

  async function requestDeletion(photo: Photo): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'trash',
      tone: 'danger',
      title: t('photos.deletion.title'),
      message: t('photos.deletion.message'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await deleteMutation.mutateAsync(photo);
    if (photoCount === 1) navigation.goBack();
  }

  return { makeCover: coverMutation.mutateAsync, requestDeletion };
}
