import { useNavigation } from '@react-navigation/native';

import { useAccountScope } from '@/providers/AccountScopeContext';
import { isClientLimitReached } from '@/services/client/clientLimitService';

/** Returns the function that opens the Client Form, or the Paywall at the plan's client limit. */
export function useAddClient(): () => void {
  const scope = useAccountScope();
  const navigation = useNavigation();

  return () => {
    if (isClientLimitReached(scope)) navigation.navigate('Paywall', { reason: 'client_limit' });
    else navigation.navigate('ClientForm', {});
  };
}
