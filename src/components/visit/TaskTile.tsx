import { Tile, TILE_ICON_SIZE } from './Tile';

import { TaskIcon } from '@/components/common/TaskIcon';
import { getTaskKind } from '@/domain/tasks';
import { useTaskLabel } from '@/hooks/visit/useTaskLabel';
import { useTheme } from '@/providers/ThemeProvider';

interface TaskTileProps {
  task: string;
  isSelected: boolean;
  onPress: () => void;
}

export function TaskTile({ task, isSelected, onPress }: TaskTileProps) {
  const theme = useTheme();
  const getTaskLabel = useTaskLabel();
  const kind = getTaskKind(task);

  return (
    <Tile
      label={getTaskLabel(task)}
      renderIcon={(color) => <TaskIcon kind={kind} size={TILE_ICON_SIZE} color={color} />}
      palette={isSelected ? theme.tasks[kind] : undefined}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
