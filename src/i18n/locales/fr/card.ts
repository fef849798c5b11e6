import type { StringTable } from '../en';

export const card: StringTable['card'] = {};
