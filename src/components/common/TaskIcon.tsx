import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { TASK_ICONS } from '@/config/taskCatalog';
import type { TaskKind } from '@/domain/tasks';
import { useTheme } from '@/providers/ThemeProvider';

interface TaskIconProps {
  kind: TaskKind;
  size?: number;
  /** Defaults to the task's own color. */
  color?: string;
}

export function TaskIcon({ kind, size = 20, color }: TaskIconProps) {
  const { tasks } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={TASK_ICONS[kind]}
      size={size}
      color={color ?? tasks[kind].text}
    />
  );
}
