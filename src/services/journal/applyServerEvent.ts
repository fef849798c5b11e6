import { refreshLinks } from './linkService';
import { runJournalTask } from './runJournalTask';
import { refreshAccount } from '../account/accountService';
import type { AccountScope } from '../accountScope';

import type { ServerEvent } from '@/api/generated';
import { updateLink } from '@/database/queries/journalQueries';

export async function applyServerEvent(scope: AccountScope, event: ServerEvent): Promise<void> {
  switch (event.type) {
    // The server keeps no events, so each new connection reads the current state.
    case 'ready':
      await Promise.all([refreshLinks(scope), refreshAccount(scope)]);
      return;
    // The event does not name its token, and the stay may have a newer link.
    case 'journal.expired':
      return refreshLinks(scope);
    // Queued, because the response to a request in flight can carry an older `lastViewedAt`.
    case 'journal.viewed':
      return runJournalTask(scope, async () =>
        updateLink(scope.database, event.stayId, { lastViewedAt: Date.parse(event.viewedAt) })
      );
    case 'entitlement.updated':
      return refreshAccount(scope);
  }
}
