import type { StringTable } from '../en';

export const clients: StringTable['clients'] = {};
