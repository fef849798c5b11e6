import { useIsFocused, useRoute } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { VisitDetails } from '@/domain/types';
import { useAccountScope } from '@/providers/AccountScopeContext';
import { readTimelinePage } from '@/services/stay/stayDetailService';

/** Reads the stay's visits one page at a time, newest first. */
export function useTimeline(stayId: string): UseInfiniteQueryResult<VisitDetails[]> {
  const scope = useAccountScope();
  const isFocused = useIsFocused();
  const route = useRoute();
  return useInfiniteQuery({
    // `route.key` makes each opening read one page, not every page cached by an earlier one.
    queryKey: [scope.sitterId, 'timeline', stayId, route.key],
    queryFn: ({ pageParam }) => readTimelinePage(scope, stayId, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) => pages.flatMap((page) => page.visits),
    subscribed: isFocused,
  });
}
