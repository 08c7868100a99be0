import type { csv as english } from '@/locales/en/csv';
import type { Translation } from '@/locales/translation';

export const csv: Translation<typeof english> = {};
