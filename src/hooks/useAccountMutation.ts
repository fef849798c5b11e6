import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useAccountScope } from '@/providers/AccountScopeContext';
import type { AccountScope } from '@/services/accountScope';

/** Runs a service that writes. Queries are read again afterwards, and a failure shows a toast. */
export function useAccountMutation<Result, Variables = void>(
  runService: (scope: AccountScope, variables: Variables) => Result | Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Variables>, 'mutationFn'>
): UseMutationResult<Result, Error, Variables> {
  const scope = useAccountScope();
  return useMutation({ ...options, mutationFn: async (variables) => runService(scope, variables) });
}
