import type { StringTable } from '../en';

export const pdf: StringTable['pdf'] = {};
