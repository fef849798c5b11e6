import type { StringTable } from '../en';

export const settings: StringTable['settings'] = {};
