import { countClients } from '@/database/queries/clientQueries';
import { getSitter } from '@/database/queries/sitterQueries';
import { canAddClient } from '@/domain/planRules';
import type { AccountScope } from '@/services/accountScope';

export function isClientLimitReached({ database, clock }: AccountScope): boolean {
  return !canAddClient(getSitter(database), countClients(database), clock.getCurrentTime());
}
