import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeField } from '@/components/account/CodeField';
import { IconHeading } from '@/components/account/IconHeading';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/config/theme';
import { useCodeEntry } from '@/hooks/account/useCodeEntry';
import type { ScreenProps } from '@/navigation/routes';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const entry = useCodeEntry(email);

  return (
    <Screen
      background="tinted"
      header={<ScreenHeader />}
      footer={
        <Button
          label={entry.requestError ? t('common.retry') : t('account.code.submit')}
          isLoading={entry.isVerifying}
          onPress={entry.submitCode}
        />
      }
    >
      <IconHeading icon="mail-unread" title={t('account.code.title')}>
        {`${t('account.code.sentTo')}\n`}
        <Text weight="extraBold">{email}</Text>
      </IconHeading>
      {entry.requestError ? <Banner tone="danger" message={entry.requestError} /> : null}
      <CodeField
        label={t('account.code.label')}
        isLabelHidden
        hint={t('account.code.hint')}
        error={entry.codeError}
        code={entry.code}
        onChangeText={entry.changeCode}
        onSubmit={entry.submitCode}
      />
      <View>
        {entry.resendDelaySeconds > 0 ? (
          <Text variant="label" tone="secondary" align="center" style={styles.countdown}>
            {t('account.code.resendCountdown', { seconds: entry.resendDelaySeconds })}
          </Text>
        ) : (
          <Button
            variant="text"
            size="compact"
            label={t('account.code.resend')}
            onPress={entry.resendCode}
          />
        )}
        <Button
          variant="text"
          size="compact"
          label={t('account.code.changeEmail')}
          onPress={() => navigation.popTo('SignIn')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.md },
});
