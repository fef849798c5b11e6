import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useAccountScope } from '@/providers/AccountScopeContext';
import type { AccountScope } from '@/services/accountScope';

/**
 * Reads local data for a screen. Every mutation invalidates every query, so a screen subscribes
 * only while it is focused, and reads again when it regains focus.
 */
export function useScreenQuery<Data>(
  queryKey: QueryKey,
  readData: (scope: AccountScope) => Data | Promise<Data>
): UseQueryResult<Data> {
  const scope = useAccountScope();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [scope.sitterId, ...queryKey],
    queryFn: () => readData(scope),
    subscribed: isFocused,
  });
}
