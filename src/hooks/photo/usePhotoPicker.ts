import { useTranslation } from 'react-i18next';

import { usePermissionDialog } from '../usePermissionDialog';

import { MAX_PHOTOS_PER_VISIT } from '@/config/limits';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useToast } from '@/providers/ToastProvider';
import { openPhotoPicker, type PickerRequest } from '@/services/photo/photoPickerService';

/** Returns the function that resolves to the URIs of the picked files. It explains any refusal. */
export function usePhotoPicker(): (request: PickerRequest) => Promise<string[]> {
  const { t } = useTranslation();
  const explainDenial = usePermissionDialog();
  const { showToast } = useToast();
  const { mutateAsync: openPicker } = useAccountMutation(openPhotoPicker, {
    meta: { skipsRefetch: true },
  });

  return async (request) => {
    const result = await openPicker(request);
    if (result.status === 'picked') return result.temporaryUris;

    if (result.status === 'denied') {
      await explainDenial({
        icon: request.source === 'camera' ? 'camera' : 'images',
        title: t(`photos.denied.${request.source}.title`),
        message: t(`photos.denied.${request.source}.message`),
      });
    }
    if (result.status === 'unavailable') {
      showToast({ tone: 'danger', message: t(`photos.unavailable.${request.source}`) });
    }
    if (result.status === 'photo_limit_reached') {
      showToast({
        tone: 'warning',
        message: t('photos.limitReached', { max: MAX_PHOTOS_PER_VISIT }),
      });
    }
    return [];
  };
}
