import { runSyncPass } from './runSyncPass';
import { isWorkerActive, type SyncContext, type SyncListener } from './syncContext';
import type { AccountScope } from '../accountScope';

import { ApiError } from '@/api/apiError';
import { getRetryDelayMs } from '@/domain/retrySchedule';
import { replaceSyncStatuses } from '@/store/journalSyncStore';

interface JournalWorker extends SyncContext {
  /** Resolves to the failures of its last pass. */
  currentRun: Promise<unknown[]> | null;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

const workers = new WeakMap<AccountScope, JournalWorker>();

function scheduleRetry(worker: JournalWorker, errors: unknown[]): void {
  for (const error of errors) {
    if (!(error instanceof ApiError)) console.warn('Journal synchronization failed', error);
  }
  worker.failureCount += 1;
  const delayMs = getRetryDelayMs(worker.failureCount);
  if (delayMs !== null) worker.retryTimer = setTimeout(() => void requestPass(worker), delayMs);
}

async function runRequestedPasses(worker: JournalWorker): Promise<unknown[]> {
  let errors: unknown[];
  do {
    worker.isPassRequested = false;
    errors = await runSyncPass(worker).catch((error: unknown) => [error]);
  } while (worker.isPassRequested && isWorkerActive(worker));

  worker.currentRun = null;
  if (errors.length > 0 && isWorkerActive(worker)) scheduleRetry(worker, errors);
  return errors;
}

function requestPass(worker: JournalWorker): Promise<unknown[]> {
  clearTimeout(worker.retryTimer);
  worker.isPassRequested = true;
  worker.currentRun ??= runRequestedPasses(worker);
  return worker.currentRun;
}

/** Creates the account's worker, idle until `syncJournals`. Returns the function that stops it. */
export function startJournalWorker(scope: AccountScope, listener: SyncListener): () => void {
  const worker: JournalWorker = {
    scope,
    listener,
    contentsByStayId: new Map(),
    failedTargets: new Set(),
    refusedEntitlement: null,
    isPassRequested: false,
    isStopped: false,
    currentRun: null,
    failureCount: 0,
  };
  workers.set(scope, worker);

  return () => {
    worker.isStopped = true;
    clearTimeout(worker.retryTimer);
    workers.delete(scope);
    replaceSyncStatuses({});
  };
}

/** Sends all pending work and restarts the retry schedule. Resolves to the temporary failures. */
export async function syncJournals(scope: AccountScope): Promise<unknown[]> {
  const worker = workers.get(scope);
  if (!worker) return [];
  worker.failureCount = 0;
  return requestPass(worker);
}

/** Like `syncJournals`, but also ends a pause, and rejects with the first failure. */
export async function retryJournalSync(scope: AccountScope): Promise<void> {
  const worker = workers.get(scope);
  if (worker) worker.refusedEntitlement = null;
  const errors = await syncJournals(scope);
  if (errors.length > 0) throw errors[0];
}
