import type { entry as english } from '@/locales/en/entry';
import type { Translation } from '@/locales/translation';

export const entry: Translation<typeof english> = {};
