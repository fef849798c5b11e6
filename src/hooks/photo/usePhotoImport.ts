import { useIsMutating } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { MAX_PHOTOS_PER_VISIT } from '@/config/limits';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useToast } from '@/providers/ToastProvider';
import { importPhoto } from '@/services/photo/photoImportService';

/** Mutations of one scope run one at a time. A decoded camera photo can take 200 MB. */
export const PHOTO_IMPORT_SCOPE = { id: 'photoImport' };
const PHOTO_IMPORT_KEY = ['photoImport'];

/** Returns the function that adds picked files to a visit. One failure does not stop the others. */
export function usePhotoImport(): (visitId: string, temporaryUris: string[]) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { mutateAsync } = useAccountMutation(importPhoto, {
    mutationKey: PHOTO_IMPORT_KEY,
    scope: PHOTO_IMPORT_SCOPE,
  });

  return async (visitId, temporaryUris) => {
    // The mutation cache reports each rejection.
    const results = await Promise.allSettled(
      temporaryUris.map((temporaryUri) => mutateAsync({ visitId, temporaryUri }))
    );
    const statuses = results.map((result) =>
      result.status === 'fulfilled' ? result.value.status : null
    );

    const unreadableCount = statuses.filter((status) => status === 'unreadable').length;
    if (unreadableCount > 0) {
      showToast({ tone: 'danger', message: t('photos.unreadable', { count: unreadableCount }) });
    } else if (statuses.includes('photo_limit_reached')) {
      showToast({
        tone: 'warning',
        message: t('photos.limitReached', { max: MAX_PHOTOS_PER_VISIT }),
      });
    }
  };
}

export function usePendingPhotoCount(visitId: string): number {
  return useIsMutating({
    mutationKey: PHOTO_IMPORT_KEY,
    predicate: ({ state: { variables } }) =>
      variables instanceof Object && 'visitId' in variables && variables.visitId === visitId,
  });
}
