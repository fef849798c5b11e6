import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimelineDateColumn } from './TimelineDateColumn';
import { TimelineVisitCard } from './TimelineVisitCard';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { PAGE_MARGIN, SPACING } from '@/config/theme';
import type { LocalDate } from '@/domain/types';
import { getVisitDate } from '@/domain/visitTimes';
import { useTimeline } from '@/hooks/stay/useTimeline';

interface StayTimelineProps {
  stayId: string;
  today: LocalDate;
  header: ReactElement;
}

export function StayTimeline({ stayId, today, header }: StayTimelineProps) {
  const { t } = useTranslation();
  const timeline = useTimeline(stayId);
  const visitDates = (timeline.data ?? []).map(({ visit }) => getVisitDate(visit));

  function handleEndReached() {
    if (timeline.hasNextPage && !timeline.isFetching) void timeline.fetchNextPage();
  }

  return (
    <FlashList
      data={timeline.data}
      keyExtractor={({ visit }) => visit.id}
      renderItem={({ item, index }) => (
        <View style={styles.entry}>
          <TimelineDateColumn
            date={getVisitDate(item.visit)}
            today={today}
            isDateVisible={visitDates[index] !== visitDates[index - 1]}
          />
          <TimelineVisitCard details={item} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryContent query={timeline}>
          {() => (
            <EmptyState
              size="compact"
              illustration="noVisits"
              title={t('stays.noVisits.title')}
              message={t('stays.noVisits.message')}
            />
          )}
        </QueryContent>
      }
      onEndReached={handleEndReached}
      // A new visit is inserted first, and must not scroll the header out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm },
  entry: { flexDirection: 'row', gap: SPACING.sm },
});
