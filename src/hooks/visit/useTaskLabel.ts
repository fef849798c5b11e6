import { useTranslation } from 'react-i18next';

import { getCustomTaskLabel, getTaskKind } from '@/domain/tasks';

/** Returns the function that names a task in the sitter's language. */
export function useTaskLabel(): (task: string) => string {
  const { t } = useTranslation();

  return (task) => {
    const kind = getTaskKind(task);
    return kind === 'custom' ? getCustomTaskLabel(task) : t(`visit.tasks.labels.${kind}`);
  };
}
