import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey } from '@tanstack/react-query';

import { useAccountScope } from '@/providers/AccountScopeContext';
import type { AccountScope } from '@/services/accountScope';

/** The journal worker invalidates the queries under this key. */
export function getJournalQueryKey({ sitterId }: AccountScope): QueryKey {
  return [sitterId, 'journal'];
}

/** Like `useScreenQuery`, but the first read is synchronous, so the layout does not shift. */
export function useJournalQuery<Data>(
  queryKey: QueryKey,
  readData: (scope: AccountScope) => Data
): Data {
  const scope = useAccountScope();
  const isFocused = useIsFocused();
  const readResult = () => ({ value: readData(scope) });
  return useQuery({
    queryKey: [...getJournalQueryKey(scope), ...queryKey],
    queryFn: readResult,
    initialData: readResult,
    subscribed: isFocused,
  }).data.value;
}
