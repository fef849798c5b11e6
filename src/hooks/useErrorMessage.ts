import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';

/** Returns the function that words a failure for which a screen has no message of its own. */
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
