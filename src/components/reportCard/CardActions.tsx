import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardSentStatus } from './CardSentStatus';
import { CHANNEL_ICONS } from '../client/channelIcons';

import { Button } from '@/components/common/Button';
import { SPACING } from '@/config/theme';
import { truncateName } from '@/domain/shortenNames';
import type { Client, Visit } from '@/domain/types';
import type { CardDelivery } from '@/hooks/reportCard/useCardDelivery';
import type { ScreenProps } from '@/navigation/routes';

const MAX_BUTTON_NAME_LENGTH = 16;

interface CardActionsProps {
  visit: Visit;
  client: Client;
  isCardReady: boolean;
  delivery: CardDelivery;
}

export function CardActions({ visit, client, isCardReady, delivery }: CardActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'CardPreview'>['navigation']>();
  const handleSend = () => delivery.deliverCard('client_channel');

  return (
    <>
      {visit.cardSentAt === null ? (
        <Button
          icon={CHANNEL_ICONS[client.channel]}
          label={t('card.send', {
            ownerName: truncateName(client.ownerName, MAX_BUTTON_NAME_LENGTH),
          })}
          aria-label={t('card.send', { ownerName: client.ownerName })}
          disabled={!isCardReady}
          onPress={handleSend}
        />
      ) : (
        <>
          <CardSentStatus
            sentAt={visit.cardSentAt}
            canSend={isCardReady}
            onSend={handleSend}
            onUndo={delivery.markUnsent}
          />
          <Button
            icon="paw"
            label={t('card.backToToday')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
          />
        </>
      )}
      <View style={styles.row}>
        <Button
          variant="neutral"
          size="compact"
          icon="download-outline"
          label={t('card.saveImage')}
          disabled={!isCardReady}
          onPress={() => delivery.deliverCard('photo_library')}
          style={styles.rowButton}
        />
        <Button
          variant="neutral"
          size="compact"
          icon="create-outline"
          label={t('card.editVisit')}
          onPress={() => navigation.navigate('VisitLog', { visitId: visit.id })}
          style={styles.rowButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  rowButton: { flex: 1, minHeight: 48, paddingHorizontal: SPACING.md },
});
