import type { AccountScope } from './accountScope';

import { getSitter } from '@/database/queries/sitterQueries';
import type { Sitter } from '@/domain/types';

export function readSitter({ database }: AccountScope): Sitter {
  return getSitter(database);
}
