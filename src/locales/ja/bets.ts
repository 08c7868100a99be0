import type { bets as english } from '@/locales/en/bets';
import type { Translation } from '@/locales/translation';

export const bets: Translation<typeof english> = {};
