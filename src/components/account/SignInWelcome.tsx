import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/artwork/Illustration';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/config/theme';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

export function SignInWelcome() {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();

  return (
    <View style={styles.welcome}>
      <Illustration name="welcome" width={isShortScreen ? 150 : 320} />
      <Text role="heading" variant="title" style={styles.name}>
        Visitail
      </Text>
      <Text tone="secondary" weight="semiBold" align="center">
        {t('account.signIn.promise')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  name: { marginTop: SPACING.sm, fontSize: 38, lineHeight: 48 },
});
