import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BusinessLogo } from '@/components/common/BusinessLogo';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSitter } from '@/hooks/useSitter';
import { hasUnsyncedProfileChanges } from '@/services/account/profileService';

export function ProfileSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { businessName, logoUri } = useSitter();
  const { data: isUnsynced } = useScreenQuery(['profileSync'], hasUnsyncedProfileChanges);

  return (
    <Card
      aria-label={`${t('account.profile.title')}, ${businessName}`}
      onPress={() => navigation.navigate('BusinessProfile')}
      style={styles.card}
    >
      <BusinessLogo businessName={businessName} logoUri={logoUri} size={60} />
      <View style={styles.texts}>
        <Text variant="header" numberOfLines={3}>
          {businessName}
        </Text>
        <Text variant="detail" tone={isUnsynced ? 'warning' : 'secondary'}>
          {t(isUnsynced ? 'settings.profileUnsynced' : 'settings.editProfile')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} tone="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
