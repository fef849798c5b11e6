import { useTranslation } from 'react-i18next';

import { TaskTile } from './TaskTile';
import { TileGrid } from './TileGrid';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { MAX_CUSTOM_TASK_LENGTH } from '@/config/limits';
import { useCustomTaskForm } from '@/hooks/visit/useCustomTaskForm';
import type { VisitLog } from '@/services/visit/visitLogService';

interface MoreTasksSheetProps {
  isVisible: boolean;
  log: VisitLog;
  onSelect: (task: string) => void;
  onClose: () => void;
}

export function MoreTasksSheet({ isVisible, log, onSelect, onClose }: MoreTasksSheetProps) {
  const { t } = useTranslation();
  const { label, error, changeLabel, submitLabel } = useCustomTaskForm(log, onClose);

  function handleSelect(task: string) {
    onSelect(task);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('visit.tasks.moreTitle')}
      onClose={onClose}
      footer={
        <>
          <TextField
            label={t('visit.tasks.customLabel')}
            placeholder={t('visit.tasks.customExample', { lng: log.client.lang })}
            hint={t('visit.tasks.customHint', {
              inLanguage: t(`common.inLanguage.${log.client.lang}`),
            })}
            error={error}
            value={label}
            characterLimit={MAX_CUSTOM_TASK_LENGTH}
            returnKeyType="done"
            onChangeText={changeLabel}
            onSubmitEditing={submitLabel}
          />
          <Button icon="add" label={t('visit.tasks.add')} onPress={submitLabel} />
        </>
      }
    >
      <TileGrid>
        {log.taskChoices.hiddenTasks.map((task) => (
          <TaskTile key={task} task={task} isSelected={false} onPress={() => handleSelect(task)} />
        ))}
      </TileGrid>
    </BottomSheet>
  );
}
