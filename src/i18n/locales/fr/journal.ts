import type { StringTable } from '../en';

export const journal: StringTable['journal'] = {};
