import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StayFooter } from '@/components/stay/StayFooter';
import { StayMenu } from '@/components/stay/StayMenu';
import { StaySummary } from '@/components/stay/StaySummary';
import { StayTimeline } from '@/components/stay/StayTimeline';
import { getStayStatus } from '@/domain/stayStatus';
import { toLocalDate } from '@/domain/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { ScreenProps } from '@/navigation/routes';
import { readStayOverview } from '@/services/stay/stayDetailService';

export function StayDetailScreen({ route }: ScreenProps<'StayDetail'>) {
  const { stayId } = route.params;
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const today = toLocalDate(currentTime);
  const query = useScreenQuery(['stayOverview', stayId], (scope) =>
    readStayOverview(scope, stayId)
  );

  return (
    <QueryContent query={query} fallbackHeader={<ScreenHeader title={t('stays.title')} />}>
      {(overview) => {
        const hasVisits = overview.hasFinishedVisit || overview.hasVisitInProgress;
        const status = getStayStatus(overview.stay, hasVisits, currentTime);
        return (
          <Screen
            body="fixed"
            header={
              <ScreenHeader
                title={t('stays.title')}
                rightAction={<StayMenu overview={overview} status={status} />}
              />
            }
            footer={<StayFooter overview={overview} status={status} />}
          >
            <StayTimeline
              stayId={stayId}
              today={today}
              header={<StaySummary overview={overview} status={status} today={today} />}
            />
          </Screen>
        );
      }}
    </QueryContent>
  );
}
