import { useTranslation } from 'react-i18next';

import { MAX_PHOTOS_PER_VISIT } from '@/config/limits';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useDependencies } from '@/providers/DependenciesContext';
import { useDialog } from '@/providers/DialogProvider';
import { useToast } from '@/providers/ToastProvider';
import {
  openPhotoPicker,
  type PhotoSource,
  type PickerRequest,
} from '@/services/photo/photoPickerService';

/** Returns the function that resolves to the URIs of the picked files. It explains any refusal. */
export function usePhotoPicker(): (request: PickerRequest) => Promise<string[]> {
  const { t } = useTranslation();
  const { urlOpener } = useDependencies();
  const { confirmAction } = useDialog();
  const { showToast } = useToast();
  const { mutateAsync: openPicker } = useAccountMutation(openPhotoPicker, {
    meta: { skipsRefetch: true },
  });

  async function explainDenial(source: PhotoSource): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: source === 'camera' ? 'camera' : 'images',
      title: t(`photos.denied.${source}.title`),
      message: t(`photos.denied.${source}.message`),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) await urlOpener.openSystemSettings();
  }

  return async (request) => {
    const result = await openPicker(request);
    if (result.status === 'picked') return result.temporaryUris;

    if (result.status === 'denied') await explainDenial(request.source);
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
