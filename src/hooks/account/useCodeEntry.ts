import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from './useCountdown';
import { useSendSignInCode } from './useSendSignInCode';
import { useErrorMessage } from '../useErrorMessage';

import { ApiError } from '@/api/apiError';
import { extractSignInCode, RESEND_DELAY_MS, SIGN_IN_CODE_LENGTH } from '@/domain/signIn';
import { useDependencies } from '@/providers/DependenciesContext';
import { useToast } from '@/providers/ToastProvider';
import { signInWithCode } from '@/services/account/signInService';

interface CodeEntry {
  code: string;
  /** What is wrong with the code itself. */
  codeError: string | undefined;
  /** Why the code could not be checked. */
  requestError: string | null;
  isVerifying: boolean;
  resendDelaySeconds: number;
  /** Submits the code as soon as it is complete. */
  changeCode: (text: string) => void;
  submitCode: () => void;
  resendCode: () => Promise<unknown>;
}

export function useCodeEntry(email: string): CodeEntry {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();
  const codeRequest = useSendSignInCode();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_MS);
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();

  const verification = useMutation({
    mutationFn: (enteredCode: string) => signInWithCode(dependencies, { email, code: enteredCode }),
    meta: { handlesError: true },
    onSuccess({ status }) {
      if (status === 'signed_in') return;
      setCode('');
      setCodeError(t(`account.code.${status}`));
    },
  });

  function changeCode(text: string): void {
    const nextCode = extractSignInCode(text);
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    setCodeError(undefined);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.mutate(nextCode);
  }

  function submitCode(): void {
    if (verification.isPending) return;
    if (code.length === SIGN_IN_CODE_LENGTH) verification.mutate(code);
    else setCodeError(t('account.code.incomplete'));
  }

  function resendCode(): Promise<unknown> {
    return codeRequest.mutateAsync(email, {
      onSuccess() {
        restartCountdown();
        verification.reset();
        setCode('');
        setCodeError(undefined);
        showToast({ tone: 'success', message: t('account.code.resent') });
      },
      onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    });
  }

  function describeFailure(error: Error): string {
    return error instanceof ApiError ? getErrorMessage(error) : t('account.code.openFailed');
  }

  return {
    code,
    codeError,
    requestError: verification.error && describeFailure(verification.error),
    isVerifying: verification.isPending,
    resendDelaySeconds: remainingSeconds,
    changeCode,
    submitCode,
    resendCode,
  };
}
