import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmailForm } from '@/components/account/EmailForm';
import { Illustration } from '@/components/artwork/Illustration';
import { Banner } from '@/components/common/Banner';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { LegalLinks } from '@/components/settings/LegalLinks';
import { SPACING } from '@/config/theme';
import type { ScreenProps } from '@/navigation/routes';
import { useSessionStore } from '@/store/sessionStore';

const MAX_COMPACT_SCREEN_HEIGHT = 700;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_SCREEN_HEIGHT;
  const signOutReason = useSessionStore(({ session }) =>
    session.status === 'signed_out' ? session.reason : null
  );

  return (
    <Screen background="tinted" contentStyle={styles.content}>
      <View style={styles.brand}>
        <Illustration name="welcome" width={isCompact ? 170 : 300} />
        <Text role="heading" variant="title" style={styles.name}>
          Visitail
        </Text>
        <Text tone="secondary" weight="semiBold" align="center">
          {t('account.signIn.promise')}
        </Text>
      </View>
      {signOutReason === 'expired' && (
        <Banner tone="warning" icon="time" message={t('account.signIn.expired')} />
      )}
      {signOutReason === 'deleted' && (
        <Banner tone="success" message={t('account.signIn.deleted')} />
      )}
      <EmailForm onContinue={(email) => navigation.navigate('SignInCode', { email })} />
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  brand: { alignItems: 'center', paddingBottom: SPACING.md },
  name: { marginTop: SPACING.sm, fontSize: 38, lineHeight: 48 },
});
