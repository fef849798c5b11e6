import { useEffect, useMemo } from 'react';

import { useAccountMutation } from '../useAccountMutation';
import { useBackgroundMutation } from '../useBackgroundMutation';
import { useResumeEffect } from '../useResumeEffect';

import { getApiToken } from '@/api/apiClient';
import { createEventStream } from '@/api/eventStream';
import { useAccountScope } from '@/providers/AccountScopeContext';
import { refreshAccount } from '@/services/account/accountService';
import { applyServerEvent } from '@/services/journal/applyServerEvent';

export function useServerEvents(): void {
  const { apiClient, httpClient, openWebSocket } = useAccountScope();
  const { mutateAsync: onEvent } = useAccountMutation(applyServerEvent, {
    meta: { handlesError: true },
  });
  // The 401 of this request ends the session.
  const onUnauthorized = useBackgroundMutation(refreshAccount);

  const stream = useMemo(() => {
    const url = httpClient.getUri({ url: '/events' }).replace(/^http/, 'ws');
    return createEventStream({
      openWebSocket: () => openWebSocket(url),
      getToken: () => getApiToken(apiClient),
      onEvent,
      onUnauthorized,
    });
  }, [apiClient, httpClient, openWebSocket, onEvent, onUnauthorized]);

  useResumeEffect(stream.openConnection);
  useEffect(() => stream.closeConnection, [stream]);
}
