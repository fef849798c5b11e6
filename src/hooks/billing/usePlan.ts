import { useQuery } from '@tanstack/react-query';

import { useCurrentTime } from '../useCurrentTime';

import { hasProAccess, summarizePlan, type PlanSummary } from '@/domain/planRules';
import { useAccountScope } from '@/providers/AccountScopeContext';
import { readPlanDetails } from '@/services/billing/planService';

type CurrentPlan = PlanSummary & { isPro: boolean; isAwaitingVerification: boolean };

/** Renders again when the plan changes or expires. The first call reads it synchronously. */
export function usePlan(): CurrentPlan {
  const scope = useAccountScope();
  const currentTime = useCurrentTime();
  const readDetails = () => readPlanDetails(scope);
  const { data: details } = useQuery({
    queryKey: [scope.sitterId, 'planDetails'],
    queryFn: readDetails,
    initialData: readDetails,
    gcTime: 0,
  });

  return {
    ...summarizePlan(details, currentTime),
    isPro: hasProAccess(details, currentTime),
    isAwaitingVerification: details.isAwaitingVerification,
  };
}
