import { useMutation } from '@tanstack/react-query';

import { useDependencies } from '@/providers/DependenciesContext';
import { endSession } from '@/services/sessionService';

export function useSignOut(): () => Promise<void> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: () => endSession(dependencies, 'requested') }).mutateAsync;
}
