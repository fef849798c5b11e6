import type { StringTable } from '../en';

export const visit: StringTable['visit'] = {};
