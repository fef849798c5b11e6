import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhrasePicker } from './PhrasePicker';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { FormField } from '@/components/common/FormField';
import { Text } from '@/components/common/Text';
import { TextInput } from '@/components/common/TextInput';
import { MAX_NOTE_LENGTH } from '@/config/limits';
import { SPACING } from '@/config/theme';
import { countCharacters } from '@/domain/text';
import type { Client } from '@/domain/types';
import { countExcessCharacters } from '@/domain/visitNote';
import { useVisitNote } from '@/hooks/visit/useVisitNote';

interface NoteCardProps {
  visitId: string;
  client: Client;
}

export function NoteCard({ visitId, client }: NoteCardProps) {
  const { t } = useTranslation();
  const { note, changeNote, addPhrase, hasSaveFailed } = useVisitNote(visitId);
  const excessCount = countExcessCharacters(note);
  const error = excessCount > 0 ? t('visit.note.tooLong', { count: excessCount }) : undefined;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="cardTitle" numberOfLines={1} style={styles.title}>
          {t('visit.note.title', { ownerName: client.ownerName })}
        </Text>
        <Text variant="caption" tone={error ? 'danger' : 'secondary'}>
          {t(`common.inLanguage.${client.lang}`)} · {countCharacters(note)}/{MAX_NOTE_LENGTH}
        </Text>
      </View>
      <FormField label={t('visit.note.label')} isLabelHidden error={error}>
        <TextInput
          multiline
          aria-label={t('visit.note.label')}
          accessibilityHint={error}
          placeholder={t('visit.note.placeholder')}
          value={note}
          onChangeText={changeNote}
        />
      </FormField>
      {hasSaveFailed && (
        <Banner
          tone="danger"
          message={t('common.saveFailed')}
          action={{ label: t('common.retry'), onPress: () => changeNote(note) }}
        />
      )}
      <PhrasePicker clientLanguage={client.lang} onSelect={addPhrase} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
});
