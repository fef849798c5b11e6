import type { StringTable } from '../en';

export const phrases: StringTable['phrases'] = {};
