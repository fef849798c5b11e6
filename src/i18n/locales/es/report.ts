import type { StringTable } from '../en';

export const report: StringTable['report'] = {};
