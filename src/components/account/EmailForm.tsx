import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { useGuardedPress } from '@/components/common/useGuardedPress';
import { signInEmailSchema } from '@/domain/signIn';
import { useSendSignInCode } from '@/hooks/account/useSendSignInCode';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface EmailFormProps {
  onContinue: (email: string) => void;
}

export function EmailForm({ onContinue }: EmailFormProps) {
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
      if (status === 'sent') onContinue(email);
      else setError('email', { type: status });
    })
  );

  // Earlier codes stay valid, so a sitter who may not request another one can still sign in.
  const isRateLimited = error instanceof ApiError && error.code === 'rate_limited';
  const enterCodeAction = {
    label: t('account.signIn.haveCode'),
    onPress: handleSubmit(({ email }) => onContinue(email)),
  };

  return (
    <>
      {error && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          action={isRateLimited ? enterCodeAction : undefined}
        />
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
      <Button
        label={error ? t('common.retry') : t('account.signIn.sendCode')}
        isLoading={isPending}
        onPress={handleSend}
      />
    </>
  );
}
