import { createSerialRunner } from '../createSerialRunner';

/**
 * Every request whose response is stored as the profile or the plan goes through this runner, so
 * an older response never replaces a newer one.
 */
export const runAccountTask = createSerialRunner();
