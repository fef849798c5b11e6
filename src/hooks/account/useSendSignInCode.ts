import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useInterfaceLocale } from '../useInterfaceLocale';

import { useDependencies } from '@/providers/DependenciesContext';
import { sendSignInCode, type SendCodeResult } from '@/services/account/signInService';

/** The mutation takes the email address. The screen shows its error. */
export function useSendSignInCode(): UseMutationResult<SendCodeResult, Error, string> {
  const dependencies = useDependencies();
  const { language } = useInterfaceLocale();
  return useMutation({
    mutationFn: (email: string) => sendSignInCode(dependencies, { email, lang: language }),
    meta: { handlesError: true },
  });
}
