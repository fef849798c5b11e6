import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useAccountScope } from '@/providers/AccountScopeContext';
import type { AccountScope } from '@/services/accountScope';

/** Runs a service that writes. `createQueryClient` refreshes the queries and reports a failure. */
export function useAccountMutation<Result, Variables = void>(
  runService: (scope: AccountScope, variables: Variables) => Result | Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Variables>, 'mutationFn'>
): UseMutationResult<Result, Error, Variables> {
  const scope = useAccountScope();
  return useMutation({ ...options, mutationFn: async (variables) => runService(scope, variables) });
}
