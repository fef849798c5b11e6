import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PhotosCard } from '@/components/photo/PhotosCard';
import { AttentionCard } from '@/components/visit/AttentionCard';
import { FinishVisitButton } from '@/components/visit/FinishVisitButton';
import { MedicationCard } from '@/components/visit/MedicationCard';
import { NoteCard } from '@/components/visit/NoteCard';
import { PetNotes } from '@/components/visit/PetNotes';
import { TasksCard } from '@/components/visit/TasksCard';
import { VisitMenu } from '@/components/visit/VisitMenu';
import { VisitSummary } from '@/components/visit/VisitSummary';
import { SPACING } from '@/config/theme';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { useVisitLog } from '@/hooks/visit/useVisitLog';
import { formatPetNames } from '@/i18n/formatters';
import type { ScreenProps } from '@/navigation/routes';

export function VisitLogScreen({ route }: ScreenProps<'VisitLog'>) {
  const { visitId } = route.params;
  const { language } = useInterfaceLocale();
  const query = useVisitLog(visitId);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  return (
    <QueryContent key={visitId} query={query} fallbackHeader={<ScreenHeader />}>
      {(log) => (
        <Screen
          background="plain"
          header={
            <ScreenHeader
              title={formatPetNames(log.pets, language)}
              rightAction={<VisitMenu visit={log.visit} />}
            />
          }
          footer={<FinishVisitButton visit={log.visit} />}
          contentStyle={styles.content}
          scrollRef={scrollRef}
        >
          <VisitSummary visit={log.visit} />
          <PetNotes pets={log.pets} />
          <TasksCard log={log} />
          <MedicationCard visitId={visitId} entries={log.medicationEntries} />
          <PhotosCard visitId={visitId} photos={log.photos} />
          <NoteCard visitId={visitId} client={log.client} />
          <AttentionCard
            visit={log.visit}
            client={log.client}
            onExpand={() => scrollRef.current?.scrollToEnd()}
          />
        </Screen>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: 0 },
});
