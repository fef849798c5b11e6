import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHANNEL_ICONS } from './channelIcons';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { PetAvatarGroup } from '@/components/common/PetAvatarGroup';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/config/theme';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import type { Client, Pet } from '@/domain/types';
import { useContactOwner } from '@/hooks/client/useContactOwner';
import { LANGUAGE_NAMES } from '@/i18n/i18n';

interface OwnerCardProps {
  client: Client;
  pets: Pet[];
}

export function OwnerCard({ client, pets }: OwnerCardProps) {
  const { t } = useTranslation();
  const contactOwner = useContactOwner(client.phone);

  return (
    <Card>
      <View style={styles.identity}>
        <PetAvatarGroup pets={pets} size={68} maxCount={4} />
        <Text role="heading" variant="heading" align="center" style={styles.name}>
          {client.ownerName}
        </Text>
        <Text selectable weight="semiBold" tone="secondary">
          {formatPhoneNumber(client.phone)}
        </Text>
      </View>
      <View style={styles.row}>
        <Badge tone="info" icon="language" label={LANGUAGE_NAMES[client.lang]} />
        <Badge
          tone="success"
          icon={CHANNEL_ICONS[client.channel]}
          label={t(`clients.channels.${client.channel}`)}
        />
      </View>
      <View style={styles.row}>
        <Button
          variant="soft"
          size="compact"
          icon="call"
          label={t('clients.detail.call')}
          onPress={() => contactOwner('call')}
          style={styles.button}
        />
        <Button
          variant="soft"
          size="compact"
          icon="chatbubble"
          label={t('clients.detail.message')}
          onPress={() => contactOwner(client.channel)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  name: { maxWidth: '100%', marginTop: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
