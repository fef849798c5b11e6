import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { SPACING } from '@/config/theme';
import type { StayStatus } from '@/domain/types';
import { useStartVisit } from '@/hooks/visit/useStartVisit';
import type { StayOverview } from '@/services/stay/stayDetailService';

interface StayFooterProps {
  overview: StayOverview;
  status: StayStatus;
}

export function StayFooter({ overview: { stay, hasVisitInProgress }, status }: StayFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startVisit = useStartVisit();
  const { id: stayId, clientId } = stay;

  if (hasVisitInProgress || status !== 'ended') {
    return (
      <Button
        icon="paw"
        label={t(hasVisitInProgress ? 'stays.continueVisit' : 'stays.startVisit')}
        onPress={() => startVisit(stayId)}
      />
    );
  }

  return (
    <View style={styles.row}>
      <Button
        variant="soft"
        label={t('stays.extendStay')}
        onPress={() => navigation.navigate('StayForm', { clientId, stayId, isExtension: true })}
        style={styles.button}
      />
      <Button
        label={t('stays.repeatStay')}
        onPress={() => navigation.navigate('StayForm', { clientId, repeatedStayId: stayId })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1 },
});
