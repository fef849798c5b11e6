import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';

/** Returns the function that maps an error to its default user-facing message. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      if (!(error instanceof ApiError)) return t('common.saveFailed');
      if (error.status === null) return t('errors.unreachable');
      if (error.retryAfterSeconds !== null)
        return t('errors.rateLimited', { count: Math.ceil(error.retryAfterSeconds / 60) });
      return t(error.isTemporary ? 'errors.unavailable' : 'errors.refused');
    },
    [t]
  );
}
