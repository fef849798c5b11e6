import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '@/providers/DependenciesContext';
import { endSession } from '@/services/account/credentialService';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: () => endSession(dependencies, 'requested') });
}
