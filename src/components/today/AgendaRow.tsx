import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { StayLink } from './StayLink';
import { describeProgress } from './describeProgress';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { SPACING } from '@/config/theme';
import type { AgendaSectionName, StayProgress } from '@/domain/agenda';
import type { LocalDate } from '@/domain/types';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatPetNames } from '@/i18n/formatters';

/** With less width than this beside the button, the button wraps to its own line. */
const MIN_LINK_WIDTH = 170;

interface AgendaRowProps {
  sectionName: AgendaSectionName;
  progress: StayProgress;
  today: LocalDate;
  onStartVisit: (stayId: string) => Promise<void>;
}

export function AgendaRow({ sectionName, progress, today, onStartVisit }: AgendaRowProps) {
  const { t } = useTranslation();
  const locale = useInterfaceLocale();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const stayId = progress.stay.id;
  const pets = formatPetNames(progress.pets, locale.language);

  return (
    <Card style={styles.card}>
      <StayLink
        details={progress}
        description={describeProgress(sectionName, progress, today, locale)}
        accessory={
          <>
            {sectionName === 'done' && <Icon name="checkmark-circle" size={28} tone="success" />}
            {(sectionName === 'notDue' || sectionName === 'startingSoon') && (
              <Icon name="chevron-forward" tone="secondary" />
            )}
          </>
        }
        style={[styles.link, { flexBasis: MIN_LINK_WIDTH * fontScale }]}
      />
      {sectionName === 'upNext' && (
        <Button
          variant="soft"
          size="compact"
          label={t('today.startVisit')}
          aria-label={t('today.startVisitFor', { pets })}
          onPress={() => onStartVisit(stayId)}
          style={styles.button}
        />
      )}
      {sectionName === 'justEnded' && (
        <Button
          variant="soft"
          size="compact"
          icon="document-text"
          label={t('today.pdf')}
          aria-label={t('today.exportPdfFor', { pets })}
          onPress={() => navigation.navigate('StayPdf', { stayId })}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    padding: 14,
  },
  // The link takes nearly all the free width, so the button stretches only on a line of its own.
  link: { flexGrow: 1000, flexShrink: 1 },
  button: { flexGrow: 1 },
});
