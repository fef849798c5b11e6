import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { TaskKind } from '@/domain/tasks';

export const TASK_ICONS: Record<TaskKind, keyof typeof MaterialCommunityIcons.glyphMap> = {
  fed: 'bowl-mix',
  water: 'water',
  walk: 'dog-service',
  litter: 'broom',
  play: 'tennis-ball',
  urination: 'water-check',
  defecation: 'emoticon-poop',
  meds: 'pill',
  medication_given: 'needle',
  custom: 'star-four-points',
};
