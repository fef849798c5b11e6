import type { AccountScope } from './accountScope';

type SerialRunner = <Result>(scope: AccountScope, task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs `task` once the scope's earlier tasks have settled. */
export function createSerialRunner(): SerialRunner {
  const lastTasks = new WeakMap<AccountScope, Promise<unknown>>();
  return (scope, task) => {
    const result = (lastTasks.get(scope) ?? Promise.resolve()).then(task, task);
    lastTasks.set(scope, result);
    return result;
  };
}
