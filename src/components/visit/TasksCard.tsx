import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MoreTasksSheet } from './MoreTasksSheet';
import { TaskTile } from './TaskTile';
import { Tile, TILE_ICON_SIZE } from './Tile';
import { TileGrid } from './TileGrid';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { MAX_CUSTOM_TASKS_PER_VISIT } from '@/config/limits';
import { SPACING } from '@/config/theme';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useDependencies } from '@/providers/DependenciesContext';
import { useToast } from '@/providers/ToastProvider';
import { selectTasks, toggleTask, type TaskResult } from '@/services/visit/taskService';
import type { VisitLog } from '@/services/visit/visitLogService';

export function TasksCard({ log }: { log: VisitLog }) {
  const { visit, taskChoices } = log;
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { showToast } = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const toggleMutation = useAccountMutation(toggleTask, { onSuccess: handleResult });
  const selectMutation = useAccountMutation(selectTasks, { onSuccess: handleResult });
  const { visibleTasks, repeatableTasks } = taskChoices;

  function handleResult({ status }: TaskResult) {
    if (status === 'saved') haptics.playLightImpact();
    else
      showToast({
        tone: 'warning',
        message: t('visit.tasks.limitReached', { max: MAX_CUSTOM_TASKS_PER_VISIT }),
      });
  }

  function handleSelect(tasks: string[]) {
    selectMutation.mutate({ visitId: visit.id, tasks });
  }

  const repeatButton = repeatableTasks.length > 0 && (
    <Button
      variant="text"
      size="compact"
      label={t('visit.tasks.repeat')}
      onPress={() => handleSelect(repeatableTasks)}
      style={styles.repeatButton}
    />
  );

  return (
    <Card title={t('visit.tasks.title')} accessory={repeatButton}>
      <TileGrid>
        {visibleTasks.map((task) => (
          <TaskTile
            key={task}
            task={task}
            isSelected={visit.tasks.includes(task)}
            onPress={() => toggleMutation.mutate({ visitId: visit.id, task })}
          />
        ))}
        <Tile
          label={t('visit.tasks.more')}
          renderIcon={(color) => <Icon name="add" size={TILE_ICON_SIZE} color={color} />}
          onPress={() => setIsSheetVisible(true)}
        />
      </TileGrid>
      <MoreTasksSheet
        isVisible={isSheetVisible}
        log={log}
        onSelect={(task) => handleSelect([task])}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding, so that the title row keeps its height.
  repeatButton: { marginVertical: -SPACING.md, marginHorizontal: -SPACING.xs },
});
