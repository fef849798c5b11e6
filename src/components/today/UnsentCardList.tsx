import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import type { AgendaVisit } from '@/domain/agenda';
import { getVisitStart } from '@/domain/visitTimes';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatDateTime, formatStayName } from '@/i18n/formatters';

const COLLAPSED_CARD_COUNT = 2;

export function UnsentCardList({ entries }: { entries: AgendaVisit[] }) {
  const { t } = useTranslation();
  const locale = useInterfaceLocale();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_CARD_COUNT);
  const hiddenCount = entries.length - visibleEntries.length;

  return (
    <>
      {visibleEntries.map(({ visit, client, pets }) => (
        <Banner
          key={visit.id}
          tone="warning"
          icon="paper-plane"
          message={t('today.unsentCard', {
            name: formatStayName({ client, pets }, locale.language),
          })}
          action={{
            label: t('today.send'),
            onPress: () => navigation.navigate('CardPreview', { visitId: visit.id }),
          }}
        >
          {entries.length > 1 && (
            <Text variant="caption" tone="warning">
              {formatDateTime(getVisitStart(visit), locale)}
            </Text>
          )}
        </Banner>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="compact"
          label={t('today.showMoreCards', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
