import { MAX_CUSTOM_TASKS_PER_VISIT } from '@/config/limits';
import { getVisit, updateVisit } from '@/database/queries/visitQueries';
import { listCustomTasks } from '@/domain/tasks';
import type { Database } from '@/platform/databaseDriver';
import type { AccountScope } from '@/services/accountScope';

export interface TaskResult {
  status: 'saved' | 'custom_task_limit_reached';
}

// Each change applies to the stored tasks, not the rendered ones, so rapid taps lose nothing.

export function toggleTask(
  { database }: AccountScope,
  { visitId, task }: { visitId: string; task: string }
): TaskResult {
  const { tasks } = getVisit(database, visitId);
  const otherTasks = tasks.filter((storedTask) => storedTask !== task);
  return saveTasks(database, visitId, tasks.includes(task) ? otherTasks : [...tasks, task]);
}

export function selectTasks(
  { database }: AccountScope,
  { visitId, tasks }: { visitId: string; tasks: string[] }
): TaskResult {
  const storedTasks = getVisit(database, visitId).tasks;
  return saveTasks(database, visitId, [...new Set([...storedTasks, ...tasks])]);
}

function saveTasks(database: Database, visitId: string, tasks: string[]): TaskResult {
  if (listCustomTasks(tasks).length > MAX_CUSTOM_TASKS_PER_VISIT)
    return { status: 'custom_task_limit_reached' };
  updateVisit(database, visitId, { tasks });
  return { status: 'saved' };
}
