import type { StringTable } from '../en';

export const today: StringTable['today'] = {};
