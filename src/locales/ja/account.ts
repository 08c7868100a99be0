import type { account as english } from '@/locales/en/account';
import type { Translation } from '@/locales/translation';

export const account: Translation<typeof english> = {};
