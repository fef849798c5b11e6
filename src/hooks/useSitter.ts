import { useQuery } from '@tanstack/react-query';

import type { Sitter } from '@/domain/types';
import { useAccountScope } from '@/providers/AccountScopeContext';
import { readSitter } from '@/services/sitterService';

/** Returns the signed-in sitter's profile and plan. The first call reads the row synchronously. */
export function useSitter(): Sitter {
  const scope = useAccountScope();
  const readRow = (): Sitter => readSitter(scope);
  return useQuery({
    queryKey: [scope.sitterId, 'sitter'],
    queryFn: readRow,
    initialData: readRow,
    staleTime: Infinity,
  }).data;
}
