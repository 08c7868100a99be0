import type { analysis as english } from '@/locales/en/analysis';
import type { Translation } from '@/locales/translation';

export const analysis: Translation<typeof english> = {};
