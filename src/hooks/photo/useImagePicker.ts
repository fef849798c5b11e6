import { useTranslation } from 'react-i18next';

import { usePhotoPicker } from './usePhotoPicker';

import { useAccountMutation } from '@/hooks/useAccountMutation';
import type { ImageEncoding, TemporaryImage } from '@/platform/imageProcessor';
import { useToast } from '@/providers/ToastProvider';
import { encodePickedImage, type PhotoSource } from '@/services/photo/photoPickerService';

/**
 * Returns the function that picks one image and encodes it into a temporary file. It resolves to
 * null after a cancellation, and after a denial or an unreadable file, which it explains.
 */
export function useImagePicker(
  encoding: ImageEncoding
): (source: PhotoSource) => Promise<TemporaryImage | null> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const pickPhotos = usePhotoPicker();
  const { mutateAsync: encodeImage } = useAccountMutation(encodePickedImage, {
    meta: { skipsRefetch: true },
  });

  return async (source) => {
    const [temporaryUri] = await pickPhotos({ source, visitId: null });
    if (temporaryUri === undefined) return null;

    const image = await encodeImage({ temporaryUri, encoding });
    if (!image) showToast({ tone: 'danger', message: t('photos.unreadable', { count: 1 }) });
    return image;
  };
}
