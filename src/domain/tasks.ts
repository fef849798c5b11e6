export const TASK_CODES = [
  'fed',
  'water',
  'walk',
  'litter',
  'play',
  'urination',
  'defecation',
  'meds',
  'medication_given',
] as const;

export type TaskCode = (typeof TASK_CODES)[number];
export type TaskKind = TaskCode | 'custom';

/** The prefix keeps a custom task named "walk" distinct from the task code. */
const CUSTOM_TASK_PREFIX = 'custom:';

export function createCustomTask(label: string): string {
  return CUSTOM_TASK_PREFIX + label;
}

export function getCustomTaskLabel(task: string): string {
  return task.slice(CUSTOM_TASK_PREFIX.length);
}

export function getTaskKind(task: string): TaskKind {
  return TASK_CODES.find((code) => code === task) ?? 'custom';
}

export function listCustomTasks(tasks: string[]): string[] {
  return [...new Set(tasks)].filter((task) => getTaskKind(task) === 'custom');
}
