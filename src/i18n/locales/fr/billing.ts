import type { StringTable } from '../en';

export const billing: StringTable['billing'] = {};
