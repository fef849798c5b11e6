import type { StringTable } from '../en';

export const stays: StringTable['stays'] = {};
