import type { StringTable } from '../en';

export const common: StringTable['common'] = {};
