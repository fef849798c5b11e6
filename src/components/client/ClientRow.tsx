import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { PetAvatarGroup } from '@/components/common/PetAvatarGroup';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/config/theme';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatPetNames } from '@/i18n/formatters';
import type { ClientSummary } from '@/services/client/clientListService';

// One large avatar and two small ones have the same width, which aligns the names of all rows.
const SINGLE_AVATAR_SIZE = 58;
const PAIRED_AVATAR_SIZE = 36;

export const ClientRow = memo(function ClientRow({ summary }: { summary: ClientSummary }) {
  const { t } = useTranslation();
  const { language } = useInterfaceLocale();
  const navigation = useNavigation();
  const { client, pets, hasActiveStay } = summary;
  const petNames = formatPetNames(pets, language) || t('clients.noPets');
  const labels = [client.ownerName, petNames];
  if (hasActiveStay) labels.push(t('clients.activeStay'));

  return (
    <Card
      aria-label={labels.join(', ')}
      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
      style={styles.card}
    >
      <View style={styles.avatars}>
        {pets.length === 0 ? (
          <IconTile icon="person" shape="circle" size={SINGLE_AVATAR_SIZE} />
        ) : (
          <PetAvatarGroup
            pets={pets}
            size={pets.length === 1 ? SINGLE_AVATAR_SIZE : PAIRED_AVATAR_SIZE}
          />
        )}
      </View>
      <View style={styles.body}>
        <View style={styles.names}>
          <Text variant="cardTitle" numberOfLines={2}>
            {client.ownerName}
          </Text>
          <Text variant="detail" tone="secondary" numberOfLines={2}>
            {petNames}
          </Text>
        </View>
        {hasActiveStay && <Badge tone="success" label={t('clients.activeStay')} />}
      </View>
      {!hasActiveStay && <Icon name="chevron-forward" tone="secondary" />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.md,
    padding: SPACING.md,
  },
  avatars: { width: 68, height: 62, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  names: { flexGrow: 1, maxWidth: '100%' },
});
