import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';
import { SignInWelcome } from '@/components/account/SignInWelcome';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { useGuardedPress } from '@/components/common/useGuardedPress';
import { LegalLinks } from '@/components/settings/LegalLinks';
import { signInEmailSchema } from '@/domain/signIn';
import { useSendSignInCode } from '@/hooks/account/useSendSignInCode';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ScreenProps } from '@/navigation/routes';
import { useSessionStore } from '@/store/sessionStore';

function SignOutNotice() {
  const { t } = useTranslation();
  const reason = useSessionStore(
    ({ session }) => session.status === 'signed_out' && session.reason
  );
  if (reason === 'expired')
    return <Banner tone="warning" icon="time" message={t('account.signIn.expired')} />;
  if (reason === 'deleted') return <Banner message={t('account.signIn.deleted')} />;
  return null;
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutateAsync: sendCode, error } = useSendSignInCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(signInEmailSchema),
    defaultValues: { email: '' },
  });

  const { isPending, handlePress: handleSend } = useGuardedPress(
    handleSubmit(async ({ email }) => {
      const { status } = await sendCode(email);
      if (status === 'sent') navigation.navigate('SignInCode', { email });
      else setError('email', { type: status });
    })
  );

  // Earlier codes stay valid, so a sitter who may not request another one can still sign in.
  const isRateLimited = error instanceof ApiError && error.code === 'rate_limited';
  const enterCodeAction = {
    label: t('account.signIn.haveCode'),
    onPress: handleSubmit(({ email }) => navigation.navigate('SignInCode', { email })),
  };

  return (
    <Screen
      background="tinted"
      footer={
        <>
          <Button
            label={error ? t('common.retry') : t('account.signIn.sendCode')}
            isLoading={isPending}
            onPress={handleSend}
          />
          <LegalLinks />
        </>
      }
    >
      <SignInWelcome />
      {error ? (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          action={isRateLimited ? enterCodeAction : undefined}
        />
      ) : (
        <SignOutNotice />
      )}
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('account.signIn.email')}
            icon="mail-outline"
            placeholder={t('account.signIn.emailPlaceholder')}
            hint={t('account.signIn.emailHint')}
            error={fieldState.error && t('account.signIn.invalidEmail')}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={handleSend}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      />
    </Screen>
  );
}
