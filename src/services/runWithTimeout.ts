export class TimeoutError extends Error {}

/** Rejects with a `TimeoutError` after `timeoutMs`. The operation itself is not cancelled. */
export function runWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`Operation exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs
    );
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
