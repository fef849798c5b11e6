import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaskLabel } from './useTaskLabel';

import { MAX_CUSTOM_TASK_LENGTH, MAX_CUSTOM_TASKS_PER_VISIT } from '@/config/limits';
import { parseTaskLabel } from '@/domain/taskChoices';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { selectTasks } from '@/services/visit/taskService';
import type { VisitLog } from '@/services/visit/visitLogService';

interface CustomTaskForm {
  label: string;
  error: string | undefined;
  changeLabel: (label: string) => void;
  submitLabel: () => void;
}

export function useCustomTaskForm(
  { visit, taskChoices }: VisitLog,
  onSaved: () => void
): CustomTaskForm {
  const { t } = useTranslation();
  const getTaskLabel = useTaskLabel();
  const [label, setLabel] = useState('');
  const [error, setError] = useState<string>();

  const { mutate } = useAccountMutation(selectTasks, {
    meta: { handlesError: true },
    onError: () => setError(t('common.saveFailed')),
    onSuccess: ({ status }) => {
      if (status === 'custom_task_limit_reached') {
        setError(t('visit.tasks.limitReached', { max: MAX_CUSTOM_TASKS_PER_VISIT }));
        return;
      }
      changeLabel('');
      onSaved();
    },
  });

  function changeLabel(nextLabel: string): void {
    setLabel(nextLabel);
    setError(undefined);
  }

  function submitLabel(): void {
    const knownTasks = [...taskChoices.visibleTasks, ...taskChoices.hiddenTasks];
    const result = parseTaskLabel(label, knownTasks, getTaskLabel);
    if (result.status === 'valid') mutate({ visitId: visit.id, tasks: [result.task] });
    if (result.status === 'blank') setError(t('visit.tasks.labelRequired'));
    if (result.status === 'too_long')
      setError(t('common.tooLong', { max: MAX_CUSTOM_TASK_LENGTH }));
  }

  return { label, error, changeLabel, submitLabel };
}
