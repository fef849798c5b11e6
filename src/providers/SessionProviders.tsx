import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { AccountScopeContext } from './AccountScopeContext';
import { DialogProvider } from './DialogProvider';
import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from './ToastProvider';

import { createQueryClient } from '@/config/queryClient';
import type { AccentColor } from '@/domain/types';
import { useSitter } from '@/hooks/useSitter';
import type { AccountScope } from '@/services/accountScope';
import { usePreferenceStore } from '@/store/preferenceStore';

interface SessionProvidersProps {
  /** Null while signed out. */
  scope: AccountScope | null;
  children: ReactNode;
}

function InterfaceProviders({
  accentColor,
  children,
}: {
  accentColor: AccentColor;
  children: ReactNode;
}) {
  const appearance = usePreferenceStore((preferences) => preferences.appearance);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <ThemeProvider
      colorScheme={appearance === 'system' ? systemColorScheme : appearance}
      accentColor={accentColor}
    >
      <ToastProvider>
        <DialogProvider>{children}</DialogProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}

function BrandedInterfaceProviders({ children }: { children: ReactNode }) {
  const { accentColor } = useSitter();
  return <InterfaceProviders accentColor={accentColor}>{children}</InterfaceProviders>;
}

export function SessionProviders({ scope, children }: SessionProvidersProps) {
  const [queryClient] = useState(createQueryClient);

  return (
    <QueryClientProvider client={queryClient}>
      {scope ? (
        <AccountScopeContext value={scope}>
          <BrandedInterfaceProviders>{children}</BrandedInterfaceProviders>
        </AccountScopeContext>
      ) : (
        <InterfaceProviders accentColor="pink">{children}</InterfaceProviders>
      )}
    </QueryClientProvider>
  );
}
