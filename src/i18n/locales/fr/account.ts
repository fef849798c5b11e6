import type { StringTable } from '../en';

export const account: StringTable['account'] = {};
