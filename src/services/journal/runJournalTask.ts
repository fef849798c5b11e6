import { createSerialRunner } from '../createSerialRunner';

/**
 * Every journal request goes through this runner. A revocation that is queued during a request is
 * therefore still queued when the response arrives, and is sent after it.
 */
export const runJournalTask = createSerialRunner();
