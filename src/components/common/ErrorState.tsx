import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import type { PressHandler } from './useGuardedPress';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: PressHandler;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="error"
      title={title ?? t('common.loadFailed.title')}
      message={message ?? t('common.loadFailed.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
