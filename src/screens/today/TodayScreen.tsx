import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BusinessLogo } from '@/components/common/BusinessLogo';
import { PageTitle } from '@/components/common/PageTitle';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { JournalNotices } from '@/components/journal/JournalNotices';
import { AgendaRow } from '@/components/today/AgendaRow';
import { TodayEmptyState } from '@/components/today/TodayEmptyState';
import { UnsentCardList } from '@/components/today/UnsentCardList';
import { VisitInProgressCard } from '@/components/today/VisitInProgressCard';
import { SPACING } from '@/config/theme';
import { buildAgenda, type Agenda } from '@/domain/agenda';
import { preventLineBreaks } from '@/domain/text';
import { toLocalDate } from '@/domain/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSitter } from '@/hooks/useSitter';
import { useStartVisit } from '@/hooks/visit/useStartVisit';
import { formatDate } from '@/i18n/formatters';
import { readTodayRecords } from '@/services/today/todayService';

export function TodayScreen() {
  const { t } = useTranslation();
  const { language } = useInterfaceLocale();
  const { businessName, logoUri } = useSitter();
  const startVisit = useStartVisit();
  const currentTime = useCurrentTime();
  const today = toLocalDate(currentTime);
  // The key contains the date, so the records are read again at midnight.
  const query = useScreenQuery(['today', today], readTodayRecords);

  function formatSubtitle({ finishedVisitCount, expectedVisitCount }: Agenda): string {
    const date = formatDate(today, 'long', language);
    if (expectedVisitCount === 0) return date;
    const counts = t('today.visitsDone', {
      finished: finishedVisitCount,
      count: expectedVisitCount,
    });
    return `${date} · ${preventLineBreaks(counts)}`;
  }

  return (
    <Screen contentStyle={styles.content}>
      <QueryContent query={query}>
        {(records) => {
          const agenda = buildAgenda(records, currentTime);
          const hasStays = agenda.sections.length > 0 || agenda.visitsInProgress.length > 0;
          return (
            <>
              <PageTitle
                title={t('today.title')}
                subtitle={formatSubtitle(agenda)}
                accessory={<BusinessLogo businessName={businessName} logoUri={logoUri} />}
              />
              {agenda.visitsInProgress.map((entry) => (
                <VisitInProgressCard key={entry.visit.id} entry={entry} currentTime={currentTime} />
              ))}
              <UnsentCardList entries={agenda.unsentCards} />
              <JournalNotices />
              {agenda.sections.map(({ name, stays }) => (
                <Fragment key={name}>
                  <SectionTitle title={t(`today.sections.${name}`)} style={styles.sectionTitle} />
                  {stays.map((progress) => (
                    <AgendaRow
                      key={progress.stay.id}
                      sectionName={name}
                      progress={progress}
                      today={today}
                      onStartVisit={startVisit}
                    />
                  ))}
                </Fragment>
              ))}
              {!hasStays && <TodayEmptyState firstClientIds={records.firstClientIds} />}
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  sectionTitle: { marginTop: SPACING.xs },
});
