import type { AccountScope } from '../accountScope';

const lastTasks = new WeakMap<AccountScope, Promise<unknown>>();

/**
 * Runs `task` once the scope's earlier tasks have settled. Every request whose response is stored
 * as the profile or the plan goes through it, so an older response never replaces a newer one.
 */
export function runAccountTask<Result>(
  scope: AccountScope,
  task: () => Promise<Result>
): Promise<Result> {
  const result = (lastTasks.get(scope) ?? Promise.resolve()).then(task, task);
  lastTasks.set(scope, result);
  return result;
}
