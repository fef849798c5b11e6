import type { StringTable } from '../en';

export const photos: StringTable['photos'] = {};
