import {
  createCustomTask,
  getTaskKind,
  listCustomTasks,
  TASK_CODES,
  type TaskCode,
  type TaskKind,
} from './tasks';
import { countCharacters, normalizeLine, toSearchKey } from './text';
import type { Species } from './types';

import { MAX_CUSTOM_TASK_LENGTH } from '@/config/limits';

const DOG_TASKS: TaskCode[] = ['walk', 'urination', 'defecation', 'water', 'fed', 'play', 'meds'];
const DOG_AND_OTHER_TASKS: TaskCode[] = [
  'fed',
  'water',
  'litter',
  'play',
  'walk',
  'urination',
  'defecation',
];
const INDOOR_PET_TASKS: TaskCode[] = [
  'fed',
  'water',
  'litter',
  'play',
  'walk',
  'meds',
  'medication_given',
];

/** Doses and observations are true of one visit only. */
const UNREPEATABLE_TASKS: TaskKind[] = ['meds', 'medication_given', 'urination', 'defecation'];
const MAX_REMEMBERED_TASK_COUNT = 8;

interface TaskContext {
  species: Species[];
  selectedTasks: string[];
  lastVisitTasks: string[];
  /** The tasks of the client's recent visits, newest first. */
  recentTasks: string[];
  /** With saved medications, their answers set `medication_given` and the sitter does not. */
  isMedicationTaskDerived: boolean;
}

export interface TaskChoices {
  visibleTasks: string[];
  /** Behind "More". */
  hiddenTasks: string[];
  /** What "Same as last visit" selects. */
  repeatableTasks: string[];
}

function listSpeciesTasks(species: Species[]): TaskCode[] {
  if (!species.includes('dog')) return INDOOR_PET_TASKS;
  return species.every((value) => value === 'dog') ? DOG_TASKS : DOG_AND_OTHER_TASKS;
}

export function buildTaskChoices(context: TaskContext): TaskChoices {
  const { species, selectedTasks, lastVisitTasks, recentTasks, isMedicationTaskDerived } = context;
  const isSelectable = (task: string) => task !== 'medication_given' || !isMedicationTaskDerived;

  const visibleTasks = new Set([...listSpeciesTasks(species), ...lastVisitTasks, ...selectedTasks]);
  const rememberedTasks = listCustomTasks(recentTasks).slice(0, MAX_REMEMBERED_TASK_COUNT);
  const hiddenTasks = [...TASK_CODES, ...rememberedTasks].filter((task) => !visibleTasks.has(task));

  return {
    visibleTasks: [...visibleTasks].filter(isSelectable),
    hiddenTasks: hiddenTasks.filter(isSelectable),
    repeatableTasks: lastVisitTasks.filter(
      (task) => !UNREPEATABLE_TASKS.includes(getTaskKind(task))
    ),
  };
}

/** A label that differs from a known task's only by case, accents or spaces means that task. */
export function parseTaskLabel(
  text: string,
  knownTasks: string[],
  getLabel: (task: string) => string
): { status: 'valid'; task: string } | { status: 'blank' | 'too_long' } {
  const label = normalizeLine(text);
  if (label === '') return { status: 'blank' };
  if (countCharacters(label) > MAX_CUSTOM_TASK_LENGTH) return { status: 'too_long' };

  const knownTask = knownTasks.find((task) => toSearchKey(getLabel(task)) === toSearchKey(label));
  return { status: 'valid', task: knownTask ?? createCustomTask(label) };
}
