import type { AppDependencies } from './dependencies';

import type { ApiClient } from '@/api/apiClient';
import type { RelativePath } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

/** The first parameter of every service that works on a signed-in account's data. */
export interface AccountScope extends AppDependencies {
  sitterId: string;
  database: Database;
  /** Authenticates as this account only, even after another account has signed in. */
  apiClient: ApiClient;
}

export function getAccountDatabaseName(sitterId: string): string {
  return `account-${sitterId}.db`;
}

/** Every stored file of the account is below this directory. */
export function getAccountDirectory(sitterId: string): RelativePath {
  return `accounts/${sitterId}`;
}

/** Holds the client's pet photos and visit photos, so that deleting it removes them all. */
export function getClientDirectory(sitterId: string, clientId: string): RelativePath {
  return `${getAccountDirectory(sitterId)}/clients/${clientId}`;
}
